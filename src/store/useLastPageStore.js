import { createPersistedStore } from './createPersistedStore';

const MAX_ENTRY_COUNT = 100;

/**
 * The page at which each part was left on this phone, newest first. An entry is
 * `{ scopeId, readingKey, pageId, updatedAt, isFinished }`; `scopeId` is its group or plan.
 */
export const useLastPageStore = createPersistedStore(
  { name: 'lastPages', version: 1, persistedKeys: ['entries'] },
  (set) => ({
    entries: [],
    saveLastPage: (entry) =>
      set(({ entries }) => {
        const otherEntries = entries.filter(
          ({ scopeId, readingKey }) => scopeId !== entry.scopeId || readingKey !== entry.readingKey,
        );
        const allEntries = [{ ...entry, isFinished: false }, ...otherEntries];
        return { entries: allEntries.slice(0, MAX_ENTRY_COUNT) };
      }),
    markPagesFinished: (scopeId, pageIds) =>
      set(({ entries }) => ({
        entries: entries.map((entry) =>
          entry.scopeId === scopeId && pageIds.includes(entry.pageId)
            ? { ...entry, isFinished: true }
            : entry,
        ),
      })),
  }),
);
