import { useTranslation } from 'react-i18next';

import { LiveBar, LiveBarButton } from './LiveBar';

function describeStatus(t, { room, isSoundOn, isFollowing }) {
  if (room.status === 'reconnecting') {
    return {
      icon: 'cloud-offline-outline',
      iconColor: 'goldText',
      title: t('status.reconnecting'),
      caption: t('listen.reconnectingHint'),
    };
  }
  if (!room.isHostConnected) {
    return {
      icon: 'hourglass-outline',
      iconColor: 'goldText',
      title: t('listen.hostAway'),
      caption: t('listen.hostAwayHint'),
    };
  }
  if (room.audioOn && isSoundOn) {
    return {
      icon: 'headset',
      iconColor: 'primary',
      title: t('listen.listening'),
      caption: t('listenerCount', { count: room.listenerCount }),
    };
  }
  return {
    icon: 'radio',
    iconColor: 'primary',
    title: t(isFollowing ? 'listen.following' : 'listen.browsing'),
    caption: t(room.audioOn ? 'listen.soundIsOff' : 'listen.hostMicrophoneOff'),
  };
}

export function ListenerBar({ room, audio, isFollowing, onLeave }) {
  const { t } = useTranslation('live');
  const isSoundOn = audio.status === 'on';
  return (
    <LiveBar {...describeStatus(t, { room, isSoundOn, isFollowing })}>
      <LiveBarButton
        icon={isSoundOn ? 'volume-high' : 'volume-mute-outline'}
        label={t(isSoundOn ? 'listen.mute' : 'listen.unmute')}
        tone={isSoundOn ? 'primary' : 'gold'}
        onPress={audio.toggleMute}
      />
      <LiveBarButton icon="exit-outline" label={t('listen.leave')} onPress={onLeave} />
    </LiveBar>
  );
}
