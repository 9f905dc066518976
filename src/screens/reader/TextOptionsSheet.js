import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { getOpeningBasmala } from '../../data/quranStructure';
import { useReaderPreferenceStore } from '../../store/useReaderPreferenceStore';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import { READER_TEXT_SIZES } from '../../theme/readerTypography';
import { VerseBox } from './VerseBox';

const MAX_SIZE_INDEX = READER_TEXT_SIZES.length - 1;
const PREVIEW_SURA = 2;

export function TextOptionsSheet({ book, onClose }) {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const { colors } = useTheme();
  const { textSizeIndex, isTranslationShown, setTextSizeIndex, setTranslationShown } =
    useReaderPreferenceStore();
  return (
    <Sheet isVisible title={t('options.title')} onClose={onClose}>
      <VerseBox script="quran" size={READER_TEXT_SIZES[textSizeIndex].arabic}>
        {getOpeningBasmala(PREVIEW_SURA)}
      </VerseBox>
      <View style={styles.sizeLabels}>
        <AppText variant="row">{t('options.size')}</AppText>
        <AppText color="textMuted">{t(`options.sizeNames.${textSizeIndex}`)}</AppText>
      </View>
      <View style={styles.sizeControls}>
        <IconButton
          icon="remove"
          color="primary"
          label={t('options.smaller')}
          isDisabled={textSizeIndex === 0}
          onPress={() => setTextSizeIndex(textSizeIndex - 1)}
          style={styles.sizeButton}
        />
        <Slider
          accessibilityLabel={t('options.size')}
          minimumValue={0}
          maximumValue={MAX_SIZE_INDEX}
          step={1}
          tapToSeek
          value={textSizeIndex}
          onValueChange={(value) => setTextSizeIndex(Math.round(value))}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.primarySoft}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          color="primary"
          label={t('options.larger')}
          isDisabled={textSizeIndex === MAX_SIZE_INDEX}
          onPress={() => setTextSizeIndex(textSizeIndex + 1)}
          style={styles.sizeButton}
        />
      </View>
      <SwitchRow
        icon="language-outline"
        title={t('options.translation')}
        subtitle={t(book === 'cevsen' ? 'credits.model' : 'options.translationHint')}
        value={isTranslationShown}
        onChange={setTranslationShown}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sizeLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  sizeControls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sizeButton: { backgroundColor: colors.primaryTint },
  slider: { flex: 1, height: sizes.touchTarget },
}));
