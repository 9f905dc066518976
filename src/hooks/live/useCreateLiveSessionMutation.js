import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

/** Variables: the page id. Resolves to `{ code, url, book, page, audioOn, startedAt }`. */
export function useCreateLiveSessionMutation() {
  const { api } = useRuntime();
  return useMutation({ mutationFn: (page) => api.createLiveSession({ body: { page } }) });
}
