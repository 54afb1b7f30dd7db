import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button with this accessible name and presses it, flushing the promises that follow. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
