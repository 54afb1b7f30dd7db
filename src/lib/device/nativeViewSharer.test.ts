import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { nativeViewSharer } from './nativeViewSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = { current: null };

beforeEach(() => jest.resetAllMocks());

test.each([
  ['iOS', '/var/tmp/ReactNative/a.png', 'file:///var/tmp/ReactNative/a.png'],
  ['Android', 'file:///data/cache/a.png', 'file:///data/cache/a.png'],
])('shares the %s capture as a PNG file URL', async (_platform, location, expectedUrl) => {
  jest.mocked(captureRef).mockResolvedValue(location);

  await nativeViewSharer.shareAsImage(view, 'rollcall-2026');

  expect(shareAsync).toHaveBeenCalledWith(expectedUrl, {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test('rejects without opening the share sheet when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Capture failed.'));

  await expect(nativeViewSharer.shareAsImage(view, 'rollcall-2026')).rejects.toThrow('Capture');
  expect(shareAsync).not.toHaveBeenCalled();
});
