import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { BAB_COUNT, CLOSING_PRAYER_BAB } from '../../data/cevsenStructure';
import { getBabTitle } from '../../i18n/describeReading';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from '../../theme';
import { listIndexes } from '../../utils/indexRanges';
import { createDestinationParams } from './readerParams';

const COLUMN_COUNT = 5;

export function BabGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const openBab = (index) =>
    navigation.navigate('Reader', createDestinationParams({ unit: 'bab', index }, 'library'));

  return (
    <View style={styles.grid}>
      {listIndexes(0, BAB_COUNT / COLUMN_COUNT - 1).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {listIndexes(rowIndex * COLUMN_COUNT + 1, (rowIndex + 1) * COLUMN_COUNT).map((bab) => (
            <Touchable
              key={bab}
              aria-label={getBabTitle(t, bab)}
              onPress={() => openBab(bab)}
              style={styles.cell}
            >
              <AppText variant="header" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {bab}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
      <RowGroup>
        <ListRow
          icon="sparkles-outline"
          title={getBabTitle(t, CLOSING_PRAYER_BAB)}
          hasChevron
          onPress={() => openBab(CLOSING_PRAYER_BAB)}
        />
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: sizes.button + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
