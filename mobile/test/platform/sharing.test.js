import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from '../../src/platform/sharing.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a link is shared inside the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({});
  await sharing.shareLink({ message: 'Follow me:', url: 'https://tyari.example/share/a' });
  expect(Share.share).toHaveBeenCalledWith({ message: 'Follow me: https://tyari.example/share/a' });
});

test('a receipt is shared as a file, which replaces the one before', async () => {
  const bytes = Uint8Array.of(37, 80, 68, 70);
  await sharing.sharePdf({ fileName: 'first.pdf', bytes });
  await sharing.sharePdf({ fileName: 'second.pdf', bytes: bytes.buffer });

  const [first, second] = shareAsync.mock.calls.map(([uri]) => new File(uri));
  expect(first.exists).toBe(false);
  expect(await second.bytes()).toEqual(bytes);
});
