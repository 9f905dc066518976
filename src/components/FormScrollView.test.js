import '../i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { spacing } from '../theme';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const FIELD_TOP = 400;
const FIELD_HEIGHT = 100;
const { scrollTo } = ScrollView.prototype;

beforeEach(() => {
  scrollTo.mockClear();
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, FIELD_TOP, 300, FIELD_HEIGHT),
  );
  render(
    <FormScrollView testID="form">
      <TextField label="Name" />
    </FormScrollView>,
  );
  fireEvent(screen.getByLabelText('Name'), 'focus');
});

function resizeViewport(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

test('scrolls the focused field above the keyboard', () => {
  resizeViewport(250);

  expect(scrollTo).toHaveBeenCalledWith({ y: FIELD_TOP + FIELD_HEIGHT + spacing.sm - 250 });
});

test('shows the top of a field that is taller than the viewport', () => {
  resizeViewport(80);

  expect(scrollTo).toHaveBeenCalledWith({ y: FIELD_TOP });
});

test('does not scroll after the field has lost focus', () => {
  fireEvent(screen.getByLabelText('Name'), 'blur');

  resizeViewport(250);

  expect(scrollTo).not.toHaveBeenCalled();
});
