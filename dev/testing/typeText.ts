import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the field with `label` and replaces its text, flushing the promises that follow. */
export async function typeText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
