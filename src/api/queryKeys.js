export const groupKeys = {
  list: () => ['groups'],
  boards: () => ['board'],
  board: (groupId) => ['board', groupId],
  codePreview: (code) => ['codePreview', code],
  publicPreview: (groupId) => ['publicGroupPreview', groupId],
};

export const planKeys = {
  list: () => ['plans'],
  hizbProgress: () => ['hizbProgress'],
};
