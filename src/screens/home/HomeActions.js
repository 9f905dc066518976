import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from '../../theme';

const ACTIONS = [
  { name: 'create', icon: 'add', routeName: 'CreateGroup' },
  { name: 'join', icon: 'qr-code-outline', routeName: 'Join' },
  { name: 'discover', icon: 'compass-outline', routeName: 'Discover' },
  { name: 'solo', icon: 'person-outline', routeName: 'PlanSetup' },
];

export function ActionDiscs() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {ACTIONS.map(({ name, icon, routeName }) => (
        <Touchable
          key={name}
          aria-label={t(`home.actions.${name}.title`)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.action}
        >
          <View style={styles.disc}>
            <Icon name={icon} color="primary" />
          </View>
          <AppText
            variant="captionStrong"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t(`home.actions.${name}.short`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** The same actions with an explanation each, for a user who has nothing yet. */
export function ActionRows() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  return (
    <RowGroup>
      {ACTIONS.map(({ name, icon, routeName }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`home.actions.${name}.title`)}
          subtitle={t(`home.actions.${name}.hint`)}
          hasChevron
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  action: { flex: 1, gap: spacing.xs + 2 },
  disc: {
    width: sizes.button,
    height: sizes.button,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
