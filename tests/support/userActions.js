import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the visible text `name` and presses its control. */
export async function pressText(name) {
  const element = await screen.findByText(name);
  await act(async () => fireEvent.press(element));
}

export async function pressLabel(label) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(element));
}

export async function pressTab(name) {
  const element = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(element));
}

export async function typeText(label, text) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(element, text));
}
