import '../i18n';
import '../../dev/testing/configureRendering';

import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '../components/Banner';
import { TextField } from '../components/TextField';

const { announceForAccessibility } = AccessibilityInfo;

beforeEach(() => announceForAccessibility.mockClear());

test('an alert banner is announced with its title', () => {
  render(<Banner role="alert" title="Code not found" message="Check the code." />);

  expect(announceForAccessibility.mock.calls).toEqual([['Code not found. Check the code.']]);
});

test('a banner that is not an alert is silent', () => {
  render(<Banner message="A tip." />);

  expect(announceForAccessibility).not.toHaveBeenCalled();
});

test("a field's error is announced once", () => {
  const { rerender } = render(<TextField label="Name" value="a" error="Too short" />);
  rerender(<TextField label="Name" value="ab" error="Too short" />);

  expect(announceForAccessibility.mock.calls).toEqual([['Too short']]);
});
