import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressText } from '../../support/userActions.js';

/** Presses the button `name`, which a screen's title can repeat. */
export async function pressButton(name) {
  const element = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(element);
  });
}

export function movePin(position) {
  return act(async () =>
    fireEvent(screen.getByLabelText(/Move it until the pin/), 'press', position),
  );
}

/** Waits until a decision has been accepted and its form has closed. */
export function waitForFormToClose() {
  return waitFor(() => expect(screen.queryByText('Why?')).not.toBeOnTheScreen());
}

export async function submitWithReason(buttonName, reason) {
  await pressText(reason);
  await pressButton(buttonName);
  await waitForFormToClose();
}
