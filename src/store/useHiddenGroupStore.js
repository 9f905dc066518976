import { createPersistedStore } from './createPersistedStore';

const omitGroup = (groups, groupId) => groups.filter((group) => group.id !== groupId);

/** `hiddenGroups` holds `{ id, name, book }` of the groups that Discover leaves out on this phone. */
export const useHiddenGroupStore = createPersistedStore(
  { name: 'hiddenGroups', version: 1, persistedKeys: ['hiddenGroups'] },
  (set) => ({
    hiddenGroups: [],
    hideGroup: ({ id, name, book }) =>
      set((state) => ({
        hiddenGroups: [{ id, name, book }, ...omitGroup(state.hiddenGroups, id)],
      })),
    unhideGroup: (groupId) =>
      set((state) => ({ hiddenGroups: omitGroup(state.hiddenGroups, groupId) })),
  }),
);
