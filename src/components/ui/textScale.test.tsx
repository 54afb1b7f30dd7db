import { render, screen } from '@testing-library/react-native';
import { ActionBar } from './ActionBar';
import { Sheet } from './Sheet';
import { Text } from './Text';

const getMaxTextScale = (text: string) => screen.getByText(text).props.maxFontSizeMultiplier;

test('body text grows to twice its size', () => {
  render(<Text>Notes</Text>);

  expect(getMaxTextScale('Notes')).toBe(2);
});

test('text in a fixed bar grows less', () => {
  render(
    <ActionBar>
      <Text>Save</Text>
    </ActionBar>,
  );

  expect(getMaxTextScale('Save')).toBe(1.3);
});

test('the content of a sheet that a fixed bar opens grows fully', () => {
  render(
    <ActionBar>
      <Sheet visible title="Help" onClose={jest.fn()}>
        <Text>Ties</Text>
      </Sheet>
    </ActionBar>,
  );

  expect(getMaxTextScale('Ties')).toBe(2);
});
