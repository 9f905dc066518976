import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { TipCard } from '../../components/TipCard';
import { parsePageId } from '../../data/pages';
import { useFollowedPage } from '../../hooks/live/useFollowedPage';
import { useSessionAudio } from '../../hooks/live/useSessionAudio';
import { useSessionRoom } from '../../hooks/live/useSessionRoom';
import { spacing } from '../../theme';
import { parseInviteCode } from '../../utils/codes';
import { ReaderView } from '../reader/ReaderView';
import { BOOK_READINGS } from './bookReadings';
import { ListenerBar } from './ListenerBar';
import { ConnectingState, EndedState, NotFoundState, UnknownPageState } from './ListenStates';

function StateScreen({ code, children }) {
  const { t } = useTranslation('live');
  return (
    <Screen title={t('title')} subtitle={code}>
      {children}
    </Screen>
  );
}

function SessionListener({ code }) {
  const { t } = useTranslation('live');
  const navigation = useNavigation();
  const room = useSessionRoom(code, 'listener');
  const audio = useSessionAudio(code, room);
  const { pageId, isFollowing, changePage, returnToHost } = useFollowedPage(room.page);

  const state = {
    connecting: <ConnectingState error={room.error} onRetry={room.retryJoin} />,
    notFound: <NotFoundState />,
    ended: <EndedState reason={room.endReason} pageId={pageId} />,
  }[room.status];
  if (state || !pageId)
    return <StateScreen code={code}>{state ?? <UnknownPageState />}</StateScreen>;

  return (
    <ReaderView
      reading={BOOK_READINGS[parsePageId(pageId).book]}
      pageId={pageId}
      onPageChange={changePage}
      highlightedVerseKey={room.verseKey}
      // Above the pages, so that the page buttons do not move between two taps.
      notice={
        <View style={styles.notices}>
          {isFollowing ? (
            <TipCard tipId="listen" message={t('listen.tip')} />
          ) : (
            <Button
              label={t('listen.backToHost')}
              icon="arrow-undo-outline"
              onPress={returnToHost}
            />
          )}
          {audio.status === 'failed' && (
            <Banner role="alert" icon="volume-mute-outline" message={t('listen.soundFailed')} />
          )}
        </View>
      }
      footer={
        <ListenerBar
          room={room}
          audio={audio}
          isFollowing={isFollowing}
          onLeave={() => navigation.goBack()}
        />
      }
    />
  );
}

/** Follows the session `route.params.code`. It saves no reading position. */
export function ListenScreen({ route }) {
  const code = parseInviteCode(route.params.code);
  if (code) return <SessionListener key={code} code={code} />;
  return (
    <StateScreen>
      <NotFoundState />
    </StateScreen>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
