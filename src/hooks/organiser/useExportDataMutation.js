import { useMutation } from '@tanstack/react-query';

import { useRuntime, useServices } from '../../runtime/RuntimeContext';

/** Takes a file name and opens the share sheet with the user's server records as JSON. */
export function useExportDataMutation() {
  const { api, queue } = useRuntime();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn(fileName) {
      await queue.flush();
      const content = JSON.stringify(await api.exportCurrentUser(), null, 2);
      await sharing.shareFile({ fileName, content, mimeType: 'application/json' });
    },
  });
}
