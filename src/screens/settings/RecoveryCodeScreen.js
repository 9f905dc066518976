import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { RecoveryCodeCard } from '../../components/RecoveryCodeCard';
import { Screen } from '../../components/Screen';
import { TipCard } from '../../components/TipCard';

export function RecoveryCodeScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('recoveryCode.title')}>
      <TipCard tipId="recoveryCode" message={t('recoveryCode.tip')} />
      <AppText>{t('recoveryCode.message')}</AppText>
      <RecoveryCodeCard />
      <Banner
        tone="primary"
        icon="lock-closed-outline"
        title={t('recoveryCode.warningTitle')}
        message={t('recoveryCode.warning')}
      />
    </Screen>
  );
}
