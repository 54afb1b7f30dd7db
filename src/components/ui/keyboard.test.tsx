import { render, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, TextInput } from 'react-native';
import { Sheet } from './Sheet';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** Shows the keyboard for an input at `top`, 120 high, in a viewport 300 high. */
function focusInputAt(top: number) {
  const scrollTo = jest.fn();
  const props = renderHook(useScrollToFocusedInput).result.current;
  Object.assign(props.ref, { current: { scrollTo } });
  Object.assign(props.innerViewRef ?? {}, { current: {} });
  props.onLayout?.({ nativeEvent: { layout: { height: 300 } } } as never);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, top, 350, 120),
  } as never);

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return { scrollTo };
}

afterEach(() => jest.restoreAllMocks());

test('a covered input scrolls into view with its hint', () => {
  const { scrollTo } = focusInputAt(400);

  expect(scrollTo).toHaveBeenCalledWith({ y: 252 });
});

test('a visible input does not scroll', () => {
  const { scrollTo } = focusInputAt(100);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('opening a sheet closes the keyboard', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  render(<Sheet visible title="Country" onClose={jest.fn()} />);

  expect(dismiss).toHaveBeenCalledTimes(1);
});
