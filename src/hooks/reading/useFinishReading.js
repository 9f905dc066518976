import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { finishReading } from '../../sync/finishReading';
import { getCountersQueryOptions } from '../../sync/readingProgress';

/** Returns `finishReading` for this phone, and loads the counters that it resets. */
export function useFinishReading() {
  const runtime = useRuntime();
  useQuery({ ...getCountersQueryOptions(runtime.api), notifyOnChangeProps: [] });
  return useCallback((target) => finishReading(runtime, target), [runtime]);
}
