import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Emblem } from '../../components/Emblem';
import { OrnamentDivider } from '../../components/OrnamentDivider';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme';

const EMBLEM_SIZE = 168;

export function WelcomeStep({ onStart }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.hero}>
        <OrnamentDivider />
        <Emblem size={EMBLEM_SIZE} />
        <View style={styles.texts}>
          <AppText variant="display" align="center" role="heading">
            {t('onboarding.welcome.title')}
          </AppText>
          <AppText variant="header" color="goldText" align="center">
            {t('onboarding.welcome.tagline')}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('onboarding.welcome.message')}
          </AppText>
        </View>
        <OrnamentDivider />
      </View>
      <View style={styles.actions}>
        <Button label={t('onboarding.welcome.start')} icon="arrow-forward" onPress={onStart} />
        <Button
          label={t('onboarding.welcome.restore')}
          variant="plain"
          onPress={() => navigation.navigate('Restore')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  texts: { gap: spacing.sm },
  actions: { gap: spacing.xs },
});
