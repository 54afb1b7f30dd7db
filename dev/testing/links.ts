import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Sets the link from which the app starts in the current test. */
export function setLaunchUrl(url: string | null): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

/** Opens a link while the app is running. */
export function emitLink(url: string): Promise<void> {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  return act(async () => {
    for (const [, listener] of calls) listener({ url });
  });
}
