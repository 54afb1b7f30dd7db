import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ActionSheet } from './ActionSheet';
import { Banner } from './Banner';
import { Button } from './Button';
import { MultiChoiceChips } from './ChoiceChips';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

const onAction = jest.fn();

test('a loading button ignores presses', () => {
  render(<Button label="Save" loading onPress={onAction} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onAction).not.toHaveBeenCalled();
});

test('an error banner is announced to screen readers', () => {
  render(<Banner tone="danger" message="Could not save" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Could not save');
});

test('a text field counts an emoji as one character', () => {
  render(<TextField label="Notes" value="ok🛹" characterLimit={10} />);

  expect(screen.getByText('3/10')).toBeOnTheScreen();
});

test('a text field shows its error in place of its hint', () => {
  render(<TextField label="Notes" hint="Private" error="Too long" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  expect(screen.queryByText('Private')).toBeNull();
});

test('a switch row toggles its value', () => {
  render(<SwitchRow title="Indoor" value onChange={onAction} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Indoor', checked: true }));

  expect(onAction).toHaveBeenCalledWith(false);
});

test('pressing a selected chip removes only its value', () => {
  const options = ['Bowl', 'Vert'].map((label) => ({ label, value: label }));
  render(
    <MultiChoiceChips
      label="Features"
      options={options}
      values={['Bowl', 'Vert']}
      onChange={onAction}
    />,
  );

  fireEvent.press(screen.getByRole('checkbox', { name: 'Bowl' }));

  expect(onAction).toHaveBeenCalledWith(['Vert']);
});

test('an action sheet closes before it runs the action', async () => {
  const events: string[] = [];
  const actions = [{ label: 'Share', onPress: () => events.push('action') }];
  render(
    <ActionSheet visible title="Park" actions={actions} onClose={() => events.push('close')} />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(events).toEqual(['close', 'action']));
});
