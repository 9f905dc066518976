import { joinLiveSession } from '../../dev/scripts/liveClient.mjs';
import { createUser } from '../support/api.mjs';
import {
  FIRST_PAGE,
  openHostPhone,
  openListenerPhone,
  openStartSheet,
  startSession,
} from '../support/liveSessions.mjs';

async function openListenScreen(openPhone, code, options) {
  const phone = await openPhone({ user: await createUser('Ali'), ...options });
  await phone.navigate('Listen', { code });
  return phone;
}

export const scenes = [
  { name: 'start', setUp: ({ openPhone }) => openStartSheet(openPhone) },
  {
    name: 'start-offline',
    async setUp({ openPhone, t }) {
      const phone = await openStartSheet(openPhone);
      await phone.setOffline(true);
      await phone.getButton(t('live:start.action')).click();
      await phone.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'invite',
    async setUp({ openPhone }) {
      await startSession(await openStartSheet(openPhone));
    },
  },
  {
    name: 'host',
    async setUp({ openPhone, t }) {
      const phone = await openHostPhone(openPhone);
      for (const name of ['Ali', 'Fatma', 'Emre']) {
        const { socket } = await joinLiveSession(await createUser(name), phone.code);
        phone.context.on('close', () => socket.disconnect());
      }
      await phone.microphoneSwitch.click();
      await phone.getText(t('live:listenerCount', { count: 3 })).waitFor();
    },
  },
  {
    name: 'host-microphone-denied',
    async setUp({ openPhone, t }) {
      const phone = await openHostPhone(openPhone, { permissions: { microphone: 'denied' } });
      await phone.microphoneSwitch.click();
      await phone.getText(t('live:microphone.denied')).waitFor();
    },
  },
  {
    name: 'host-reconnecting',
    async setUp({ openPhone, t }) {
      const phone = await openHostPhone(openPhone);
      await phone.getText(t('live:listenerCount', { count: 0 })).waitFor();
      await phone.setOffline(true);
      await phone.getText(t('live:status.reconnecting')).waitFor();
    },
  },
  {
    name: 'host-leave',
    async setUp({ openPhone, t }) {
      const phone = await openHostPhone(openPhone);
      await phone.getButton(t('common:back')).click();
      await phone.getText(t('live:host.leaveMessage')).waitFor();
    },
  },
  {
    name: 'listen',
    async setUp({ openPhone, t }) {
      const { host, getText } = await openListenerPhone(openPhone);
      await host.send('session:page', { page: FIRST_PAGE, verseKey: 'quran:67:2' });
      await host.send('session:microphone', { audioOn: true });
      await getText(t('live:listen.listening')).waitFor();
    },
  },
  {
    name: 'listen-first-visit',
    async setUp({ openPhone }) {
      await openListenerPhone(openPhone, { page: 'cevsen:bab12', showTips: true });
    },
  },
  {
    name: 'listen-paged-away',
    async setUp({ openPhone, t }) {
      const { getButton } = await openListenerPhone(openPhone);
      await getButton(t('live:listen.mute')).click();
      await getButton(t('reader:pages.next')).click();
      await getButton(t('live:listen.backToHost')).waitFor();
    },
  },
  {
    name: 'listen-host-reconnecting',
    async setUp({ openPhone, t }) {
      const { host, getText } = await openListenerPhone(openPhone, { page: 'hizb:portion2:p1' });
      host.socket.disconnect();
      await getText(t('live:listen.hostAway')).waitFor();
    },
  },
  {
    name: 'listen-ended',
    async setUp({ openPhone, t }) {
      const { host, getText } = await openListenerPhone(openPhone);
      await host.send('session:end');
      await getText(t('live:ended.title')).waitFor();
    },
  },
  {
    name: 'listen-connecting',
    async setUp({ openPhone, t }) {
      const beforeLoad = ({ page }) => page.routeWebSocket(/socket\.io/, () => {});
      const phone = await openListenScreen(openPhone, '7K2M9Q', { beforeLoad });
      await phone.getText(t('live:listen.connectingTitle')).waitFor();
    },
  },
  {
    name: 'listen-offline',
    async setUp({ openPhone, t }) {
      const phone = await openPhone({ user: await createUser('Ali') });
      await phone.setOffline(true);
      await phone.navigate('Listen', { code: '7K2M9Q' });
      await phone.getText(t('common:offlineTitle')).waitFor();
    },
  },
  {
    name: 'listen-not-found',
    async setUp({ openPhone, t }) {
      const phone = await openListenScreen(openPhone, '7K2M9Q');
      await phone.getText(t('live:listen.notFoundTitle')).waitFor();
    },
  },
];
