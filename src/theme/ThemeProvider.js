import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferenceStore } from '../store/usePreferenceStore';
import { darkTheme, lightTheme, ThemeContext } from './useTheme';

export function ThemeProvider({ appearance, children }) {
  const themeMode = usePreferenceStore((state) => state.themeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  useEffect(() => {
    appearance.applyThemeMode(themeMode);
  }, [appearance, themeMode]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
