import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { RestoreScreen } from '../../screens/restore/RestoreScreen';
import { RecoveryCodeScreen } from '../../screens/settings/RecoveryCodeScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';

export const accountRoutes = {
  Onboarding: { component: OnboardingScreen },
  Restore: { component: RestoreScreen },
  Settings: { component: SettingsScreen },
  RecoveryCode: { component: RecoveryCodeScreen },
};
