import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { getTemporaryFile } from './nativeTemporaryFiles';
import { nativeViewSharer } from './nativeViewSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = { current: null };

beforeEach(() => jest.mocked(captureRef).mockResolvedValue(btoa('image bytes')));

test('the capture is shared as a temporary PNG file with the given name', async () => {
  await nativeViewSharer.shareAsImage(view, 'rollcall-2026');

  expect(shareAsync).toHaveBeenCalledWith(getTemporaryFile('rollcall-2026.png').uri, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('the file holds the decoded capture', async () => {
  await nativeViewSharer.shareAsImage(view, 'rollcall-2026');

  expect(await getTemporaryFile('rollcall-2026.png').text()).toBe('image bytes');
});

test('rejects without opening the share sheet when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Capture failed.'));

  await expect(nativeViewSharer.shareAsImage(view, 'rollcall-2026')).rejects.toThrow('Capture');
  expect(shareAsync).not.toHaveBeenCalled();
});
