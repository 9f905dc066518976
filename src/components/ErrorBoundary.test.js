import '../i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

test('mounts its children again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const source = {
    read: jest.fn(() => {
      throw new Error('render failed');
    }),
  };
  const Content = () => <Text>{source.read()}</Text>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  source.read.mockImplementation(() => 'content');

  fireEvent.press(screen.getByLabelText('Try again'));

  expect(screen.getByText('content')).toBeOnTheScreen();
});
