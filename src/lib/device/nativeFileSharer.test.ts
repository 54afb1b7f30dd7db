import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { nativeFileSharer } from './nativeFileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getLogFile = () => new File(Paths.cache, 'exports', 'log.csv');

test('the file is shared with its type', async () => {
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

test('shared files can be deleted, also when none is left', async () => {
  await nativeFileSharer.shareFile({ name: 'log', type: 'csv', content: 'a,b' });

  nativeFileSharer.deleteSharedFiles();
  nativeFileSharer.deleteSharedFiles();

  expect(getLogFile().exists).toBe(false);
});
