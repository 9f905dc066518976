export const groupKeys = {
  list: () => ['groups'],
  board: (groupId) => ['board', groupId],
  codePreview: (code) => ['codePreview', code],
  publicPreview: (groupId) => ['publicGroupPreview', groupId],
};
