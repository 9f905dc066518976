import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';

const NOTICE_STATUSES = ['denied', 'interrupted', 'failed'];

/** Says why the microphone is off when the host did not turn it off. */
export function MicrophoneNotice({ status, onDismiss }) {
  const { t } = useTranslation('live');
  if (!NOTICE_STATUSES.includes(status)) return null;

  function openSettings() {
    onDismiss();
    Linking.openSettings();
  }

  const isDenied = status === 'denied';
  return (
    <>
      <Banner
        role="alert"
        icon="mic-off-outline"
        message={t(`microphone.${status}`)}
        action={isDenied ? undefined : { label: t('gotIt'), onPress: onDismiss }}
      />
      {isDenied && (
        <ButtonRow>
          <Button label={t('microphone.openSettings')} variant="secondary" onPress={openSettings} />
          <Button label={t('gotIt')} variant="secondary" onPress={onDismiss} />
        </ButtonRow>
      )}
    </>
  );
}
