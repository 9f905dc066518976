import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { createSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CODE_FILE = { fileName: 'code.txt', content: 'Kurtarma kodu', mimeType: 'text/plain' };

const getSharedFile = () => new File(Sharing.shareAsync.mock.lastCall[0]);

test('shares a file with the given content', async () => {
  await createSharing().shareFile(CODE_FILE);

  expect(await getSharedFile().text()).toBe(CODE_FILE.content);
});

test('shares a captured view as a PNG file with the given name', async () => {
  const pngSignature = Buffer.from([0x89, 0x50, 0x4e, 0x47]);
  captureRef.mockResolvedValue(pngSignature.toString('base64'));

  await createSharing().shareView({ current: null }, 'halka.png');

  expect(getSharedFile().name).toBe('halka.png');
  expect([...(await getSharedFile().bytes())]).toEqual([...pngSignature]);
});

test('deleteSharedFiles deletes a shared file', async () => {
  const sharing = createSharing();
  await sharing.shareFile(CODE_FILE);

  sharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});

test('the next launch deletes a shared file', async () => {
  await createSharing().shareFile(CODE_FILE);

  createSharing();

  expect(getSharedFile().exists).toBe(false);
});
