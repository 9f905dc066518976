import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../runtime/RuntimeContext';

const selectIdentity = ({ userId, displayName, recoveryCode, isOnboarded }) => ({
  userId,
  displayName,
  recoveryCode,
  isOnboarded,
});

export function useIdentity() {
  return useStore(useRuntime().identity.store, useShallow(selectIdentity));
}
