import { screen } from '@testing-library/react-native';

/** Confetti is decorative, so it has no role or label to find it by. */
export function queryConfetti() {
  return screen.queryByTestId('confetti', { includeHiddenElements: true });
}
