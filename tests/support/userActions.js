import { act, fireEvent, screen } from '@testing-library/react-native';

/** Does not await the handler, which may itself be waiting for the answer to a dialog. */
function pressElement(element) {
  return act(async () => {
    fireEvent.press(element);
  });
}

/** Waits for the visible text `name` and presses its control. */
export async function pressText(name) {
  const element = await screen.findByText(name);
  await pressElement(element);
}

export async function pressLabel(label) {
  const element = await screen.findByLabelText(label);
  await pressElement(element);
}

export async function pressTab(name) {
  const element = await screen.findByRole('tab', { name });
  await pressElement(element);
}

export async function typeText(label, text) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(element, text));
}
