import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingCodeStore } from '../store/usePendingCodeStore';

/** Opens Join for the code of an opened link. Mounted only after first launch. */
export function PendingCodeEffect() {
  const navigation = useNavigation();
  const pendingCode = usePendingCodeStore((state) => state.pendingCode);
  const setPendingCode = usePendingCodeStore((state) => state.setPendingCode);

  useEffect(() => {
    if (!pendingCode) return;
    navigation.navigate('Join', { code: pendingCode });
    setPendingCode(null);
  }, [navigation, pendingCode, setPendingCode]);

  return null;
}
