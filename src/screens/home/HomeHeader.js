import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useIdentity } from '../../hooks/useIdentity';
import { useToday } from '../../hooks/useToday';
import { formatDateWithWeekday } from '../../i18n/formatCalendarDate';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';

export function HomeHeader() {
  const { t, i18n } = useTranslation('groups');
  const navigation = useNavigation();
  const { displayName } = useIdentity();
  const today = useToday();
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatDateWithWeekday(i18n.language, today)}
        </AppText>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {displayName ? t('home.greeting', { name: displayName }) : t('home.greetingWithoutName')}
        </AppText>
      </View>
      <IconButton
        icon="notifications-outline"
        label={t('home.reminders')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <IconButton
        icon="settings-outline"
        label={t('home.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  texts: { flex: 1 },
});
