import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes } from '../theme';
import { AppText } from './AppText';

/** A disc with the first character of `name`, gold for the user's own. */
export function Avatar({ name, isOwn = false }) {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const [initial] = name;
  return (
    <View style={[styles.avatar, isOwn && styles.ownAvatar]} aria-hidden>
      <AppText variant="header" color={isOwn ? 'goldText' : 'primary'} allowFontScaling={false}>
        {initial.toLocaleUpperCase(i18n.language)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  ownAvatar: { backgroundColor: colors.goldTint },
}));
