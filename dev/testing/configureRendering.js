import { configure, screen } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 15000 });

// Server responses and socket events arrive outside act(), as they do on a phone.
const logError = console.error;
console.error = (message, ...values) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...values);
};

afterEach(() => {
  if (!screen.isDetached) screen.unmount();
});
