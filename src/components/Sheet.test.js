import '../i18n';
import '../../dev/testing/configureRendering';

import BottomSheet from '@gorhom/bottom-sheet';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, View } from 'react-native';

import { Sheet } from './Sheet';

const Stack = createNativeStackNavigator();

function renderSheet() {
  const onClose = jest.fn();
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Board">
          {() => <Sheet isVisible title="Menu" onClose={onClose} />}
        </Stack.Screen>
        <Stack.Screen name="Join">{() => <View />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { onClose, navigationRef };
}

test('closes when another screen opens above its own', () => {
  const { onClose, navigationRef } = renderSheet();

  act(() => navigationRef.navigate('Join'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("closes on Android's back button", () => {
  const { onClose } = renderSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("closes on VoiceOver's escape gesture", () => {
  const { onClose } = renderSheet();

  fireEvent(screen.getByText('Menu'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('is lower than the space above the keyboard', () => {
  renderSheet();

  fireEvent(screen.getByTestId('sheet-container'), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });

  expect(screen.UNSAFE_getByType(BottomSheet).props.maxDynamicContentSize).toBeLessThan(300);
});

test('dismisses the keyboard of the screen below', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  dismissKeyboard.mockClear();

  renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
