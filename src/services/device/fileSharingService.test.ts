import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileSharingService } from './fileSharingService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CONTENT = 'Ticket,Symbol';
const { shareCsv, deleteSharedFiles } = createFileSharingService();

async function shareFile(fileName: string) {
  await shareCsv(fileName, CONTENT);
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

test('deletes every shared file', async () => {
  const files = [await shareFile('phase1.csv'), await shareFile('phase2.csv')];
  expect(files.map((file) => file.exists)).toEqual([true, true]);

  await deleteSharedFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

test('keeps the other files in the cache directory', async () => {
  const font = new File(Paths.cache, 'font.ttf');
  font.create();

  await deleteSharedFiles();

  expect(font.exists).toBe(true);
});

test('shares a file again after a deletion', async () => {
  await shareFile('phase1.csv');
  await deleteSharedFiles();

  const file = await shareFile('phase1.csv');

  expect(await file.text()).toBe(CONTENT);
});
