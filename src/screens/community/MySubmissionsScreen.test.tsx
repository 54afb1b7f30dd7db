import { createEdit, createSubmission } from '@dev/memory-api/community';
import { renderWithPark } from '@dev/testing/community';
import { fireEvent, screen } from '@testing-library/react-native';
import { MySubmissionsScreen } from './MySubmissionsScreen';

test('shows a rejection with its reason', async () => {
  const submission = { ...createSubmission({ status: 'rejected' }), rejectionReason: 'A driveway' };
  await renderWithPark(MySubmissionsScreen, { records: { submissions: [submission] } });

  expect(await screen.findByText('Not approved')).toBeOnTheScreen();
  expect(screen.getByText('Moderator: A driveway')).toBeOnTheScreen();
});

test('shows what a pending edit changes', async () => {
  await renderWithPark(MySubmissionsScreen, {
    records: { edits: [createEdit({ name: 'lit', proposed: false })] },
  });

  fireEvent.press(screen.getByRole('tab', { name: 'Edits' }));

  expect(await screen.findByLabelText('Lit at night: from Unknown to No')).toBeOnTheScreen();
});
