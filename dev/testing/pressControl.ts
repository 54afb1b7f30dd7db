import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this role and name and presses it, flushing the promises that follow. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
