import { useMemo } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { createCounterActions } from '../../sync/createCounterActions';

export function useCounterActions() {
  const runtime = useRuntime();
  return useMemo(() => createCounterActions(runtime), [runtime]);
}
