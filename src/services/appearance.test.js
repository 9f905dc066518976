import { act, render } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { usePreferenceStore } from '../store/usePreferenceStore';
import { ThemeProvider } from '../theme/ThemeProvider';
import { appearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the theme mode %s sets the native colour scheme to %s', async (themeMode, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  render(<ThemeProvider appearance={appearance} />);

  await act(async () => usePreferenceStore.getState().setThemeMode(themeMode));

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
