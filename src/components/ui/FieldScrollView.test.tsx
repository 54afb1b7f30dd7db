import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';
import { Field } from './Field';
import { FieldScrollView } from './FieldScrollView';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

/** Renders a field in a viewport 300 high, scrolled to `offset`. Every view has the given frame. */
function renderField({ top = 0, height = 120, offset = 0 }) {
  const ref = createRef<{ focus: () => void }>();
  const measureLayout = jest.mocked(View.prototype.measureLayout);
  measureLayout.mockImplementation((_content, onSuccess) => onSuccess(0, top, 350, height));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout } as never);
  render(
    <FieldScrollView testID="form">
      <Field ref={ref} label="Rating">
        {null}
      </Field>
    </FieldScrollView>,
  );
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: offset } } });
  scrollTo.mockClear();
  return { focusField: () => act(() => ref.current?.focus()) };
}

test('an input under the keyboard scrolls into view with its hint', () => {
  renderField({ top: 400 });

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(scrollTo).toHaveBeenCalledWith({ y: 252 });
});

test('an input above the keyboard does not scroll', () => {
  renderField({ top: 100 });

  DeviceEventEmitter.emit('keyboardDidShow', {});

  expect(scrollTo).not.toHaveBeenCalled();
});

test.each([
  { position: 'below', top: 400, expectedOffset: 232 },
  { position: 'above', top: 100, offset: 500, expectedOffset: 88 },
  { position: 'taller than', top: 0, height: 400, expectedOffset: 112 },
])('a field $position the viewport scrolls to its error', ({ expectedOffset, ...frame }) => {
  renderField(frame).focusField();

  expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset });
});

test('a field in the viewport does not scroll', () => {
  renderField({ top: 100 }).focusField();

  expect(scrollTo).not.toHaveBeenCalled();
});
