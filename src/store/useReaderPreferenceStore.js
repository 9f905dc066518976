import { createPersistedStore } from './createPersistedStore';

/** `textSizeIndex` selects one of the Reader's five text sizes, from 0 (smallest) to 4. */
export const useReaderPreferenceStore = createPersistedStore(
  { name: 'readerPreferences', version: 1, persistedKeys: ['textSizeIndex', 'isTranslationShown'] },
  (set) => ({
    textSizeIndex: 1,
    isTranslationShown: false,
    setTextSizeIndex: (textSizeIndex) => set({ textSizeIndex }),
    setTranslationShown: (isTranslationShown) => set({ isTranslationShown }),
  }),
);
