import { useRoute } from '@react-navigation/native';

import { useLiveHostStore } from '../../store/useLiveHostStore';

/** Returns the session that the current screen hosts, or null. */
export function useHostedSession() {
  const { key } = useRoute();
  return useLiveHostStore((state) => (state.routeKey === key ? state.session : null));
}
