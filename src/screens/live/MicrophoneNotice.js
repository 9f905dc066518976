import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';

/** Says why the microphone is off when the host did not turn it off. */
export function MicrophoneNotice({ status, onDismiss }) {
  const { t } = useTranslation('live');

  function openSettings() {
    onDismiss();
    Linking.openSettings();
  }

  if (status === 'interrupted' || status === 'failed') {
    return (
      <Banner
        role="alert"
        icon="mic-off-outline"
        message={t(`microphone.${status}`)}
        action={{ label: t('gotIt'), onPress: onDismiss }}
      />
    );
  }
  return (
    <Sheet
      isVisible={status === 'denied'}
      title={t('microphone.deniedTitle')}
      leading={<IconTile icon="mic-off-outline" tone="gold" />}
      onClose={onDismiss}
    >
      <AppText color="textMuted">{t('microphone.denied')}</AppText>
      <Button label={t('microphone.openSettings')} icon="settings-outline" onPress={openSettings} />
      <Button label={t('microphone.continueWithout')} variant="plain" onPress={onDismiss} />
    </Sheet>
  );
}
