/** Records each share in `calls` instead of opening a share sheet. */
export function createFakeSharing() {
  const calls = [];
  return {
    calls,
    shareText: async (text) => void calls.push({ type: 'text', text }),
    shareFile: async (file) => void calls.push({ type: 'file', ...file }),
    shareView: async (_viewRef, fileName) => void calls.push({ type: 'view', fileName }),
    deleteSharedFiles: () => void calls.splice(0),
  };
}
