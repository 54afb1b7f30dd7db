import { shareAsync } from 'expo-sharing';
import { nativeFileSharer } from './nativeFileSharer';
import { getTemporaryFile } from './nativeTemporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getLogFile = () => getTemporaryFile('log.csv');

test('a temporary file is shared with its type', async () => {
  await nativeFileSharer.shareFile({ name: 'log', type: 'csv', content: 'a,b' });

  expect(shareAsync).toHaveBeenCalledWith(
    getLogFile().uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('a second export replaces the first', async () => {
  await nativeFileSharer.shareFile({ name: 'log', type: 'csv', content: 'first' });
  await nativeFileSharer.shareFile({ name: 'log', type: 'csv', content: 'second' });

  expect(await getLogFile().text()).toBe('second');
});
