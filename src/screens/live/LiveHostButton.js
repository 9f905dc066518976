import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useHostedSession } from '../../hooks/live/useHostedSession';
import { useLiveHostStore } from '../../store/useLiveHostStore';
import { SessionInvite } from './SessionInvite';
import { SessionStart } from './SessionStart';

/** The Reader's header action. Its sheet starts a session on `pageId`, then shows the code. */
export function LiveHostButton({ pageId }) {
  const { t } = useTranslation('live');
  const route = useRoute();
  const session = useHostedSession();
  const isSheetVisible = useLiveHostStore((state) => state.sheetRouteKey === route.key);
  const openSheet = useLiveHostStore((state) => state.openSheet);
  const closeSheet = useLiveHostStore((state) => state.closeSheet);
  const startHosting = useLiveHostStore((state) => state.startHosting);
  useEffect(() => closeSheet, [closeSheet]);

  return (
    <>
      <IconButton
        icon={session ? 'radio' : 'radio-outline'}
        color={session ? 'primary' : 'text'}
        label={t(session ? 'host.showCode' : 'title')}
        onPress={() => openSheet(route.key)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t(session ? 'invite.title' : 'title')}
        onClose={closeSheet}
      >
        {session ? (
          <SessionInvite session={session} onDone={closeSheet} />
        ) : (
          <SessionStart pageId={pageId} onStart={(started) => startHosting(started, route.key)} />
        )}
      </Sheet>
    </>
  );
}
