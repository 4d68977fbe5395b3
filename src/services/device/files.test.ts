import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { files } from './files';

jest.mock('expo-sharing');

async function shareResults() {
  await files.shareFile({ name: 'results.csv', mimeType: 'text/csv', content: 'Mark\n82' });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

test('the share sheet receives a file with the content', async () => {
  const file = await shareResults();

  expect(await file.text()).toBe('Mark\n82');
});

test('shared files can be deleted', async () => {
  const file = await shareResults();

  files.deleteSharedFiles();

  expect(file.exists).toBe(false);
});

test('deleting a file twice is harmless', async () => {
  const file = await shareResults();

  files.deleteFile(file.uri);
  files.deleteFile(file.uri);

  expect(file.exists).toBe(false);
});
