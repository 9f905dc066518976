import { Appearance } from 'react-native';

export const appearance = {
  /** Makes system dialogs, pickers and scroll indicators follow 'system', 'light' or 'dark'. */
  applyThemeMode(themeMode) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
  },
};
