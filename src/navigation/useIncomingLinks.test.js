import { renderHook } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { usePendingCodeStore } from '../store/usePendingCodeStore';
import { useIncomingLinks } from './useIncomingLinks';

beforeEach(() => {
  Linking.getLinkingURL.mockReturnValue('halka://j/7K2M9Q');
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
});

test('stores the code of the link that started the app', () => {
  renderHook(useIncomingLinks);

  expect(usePendingCodeStore.getState().pendingCode).toBe('7K2M9Q');
});

test('does not open that link again after a remount', () => {
  renderHook(useIncomingLinks).unmount();
  usePendingCodeStore.getState().setPendingCode(null);

  renderHook(useIncomingLinks);

  expect(usePendingCodeStore.getState().pendingCode).toBeNull();
});
