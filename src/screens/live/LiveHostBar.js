import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useHostedSession } from '../../hooks/live/useHostedSession';
import { useSessionHost } from '../../hooks/live/useSessionHost';
import { useLiveHostStore } from '../../store/useLiveHostStore';
import { showToast } from '../../store/useToastStore';
import { LevelMeter } from './LevelMeter';
import { LiveBar, LiveBarButton } from './LiveBar';
import { MicrophoneNotice } from './MicrophoneNotice';

function HostControls({ code, pageId, verseKey }) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const route = useRoute();
  const openSheet = useLiveHostStore((state) => state.openSheet);
  const closeSheet = useLiveHostStore((state) => state.closeSheet);
  const stopHosting = useLiveHostStore((state) => state.stopHosting);
  const host = useSessionHost({ code, pageId, verseKey });
  const { microphone, hasEnded } = host;
  // `{ navigationAction }` while the confirmation shows. The End button has no action.
  const [endRequest, setEndRequest] = useState(null);

  usePreventRemove(!hasEnded, ({ data }) => setEndRequest({ navigationAction: data.action }));
  useEffect(() => () => stopHosting(code), [stopHosting, code]);
  useEffect(() => {
    if (hasEnded) closeSheet();
  }, [hasEnded, closeSheet]);

  function endSession() {
    stopHosting(code);
    showToast({ message: t('ended.title') });
    if (endRequest.navigationAction) navigation.dispatch(endRequest.navigationAction);
  }

  if (hasEnded) {
    return (
      <Banner
        role="alert"
        icon="radio-outline"
        title={t('ended.title')}
        message={t([`host.endReasons.${host.endReason}`, 'host.endReasons.unknown'])}
        action={{ label: t('gotIt'), onPress: () => stopHosting(code) }}
      />
    );
  }

  const isJoined = host.status === 'joined';
  const isSwitchOn = microphone.isOn || microphone.status === 'requesting';
  return (
    <>
      <MicrophoneNotice status={microphone.status} onDismiss={microphone.turnOff} />
      <LiveBar
        icon={isJoined ? 'radio' : 'cloud-offline-outline'}
        iconColor={isJoined ? 'primary' : 'goldText'}
        title={code}
        caption={
          isJoined ? t('listenerCount', { count: host.listenerCount }) : t(`status.${host.status}`)
        }
        statusAction={{ hint: t('host.showCode'), onPress: () => openSheet(route.key) }}
      >
        <LiveBarButton
          role="switch"
          aria-label={t('microphone.label')}
          aria-checked={isSwitchOn}
          icon={isSwitchOn ? 'mic' : 'mic-off-outline'}
          label={t(isSwitchOn ? 'microphone.on' : 'microphone.off')}
          tone={isSwitchOn ? 'primary' : undefined}
          accessory={isSwitchOn && <LevelMeter level={microphone.level} />}
          onPress={isSwitchOn ? microphone.turnOff : microphone.turnOn}
        />
        <LiveBarButton
          icon="stop-circle-outline"
          label={t('host.end')}
          tone="danger"
          onPress={() => setEndRequest({ navigationAction: null })}
        />
      </LiveBar>
      <ConfirmSheet
        isVisible={endRequest !== null}
        isDestructive
        title={t('host.endTitle')}
        message={t(endRequest?.navigationAction ? 'host.leaveMessage' : 'host.endMessage')}
        confirmLabel={t('host.endConfirm')}
        onConfirm={endSession}
        onClose={() => setEndRequest(null)}
      />
    </>
  );
}

/**
 * The host's controls, or nothing unless this screen hosts a session. The session lasts as long as
 * the bar stays mounted, and leaving the screen asks first.
 */
export function LiveHostBar({ pageId, verseKey }) {
  const session = useHostedSession();
  if (!session) return null;
  return (
    <HostControls key={session.code} code={session.code} pageId={pageId} verseKey={verseKey} />
  );
}
