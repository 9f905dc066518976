import { fireEvent, screen } from '@testing-library/react-native';

export async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses the button named `name`, where a heading has the same text. */
export async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).pop());
}
