import { render } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Sheet } from './Sheet';

test('opening a sheet closes the keyboard', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  render(<Sheet visible title="Country" onClose={jest.fn()} />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});
