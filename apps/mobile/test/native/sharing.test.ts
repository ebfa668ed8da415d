import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { FakeErrorReporter } from '../../dev/fakes/fake-outputs';
import { createSharing } from '../../src/native/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharing = createSharing(new FakeErrorReporter());

/** Returns the file that the share sheet received. */
async function shareCsv(content: string) {
  await sharing.shareFile({ name: 'runs.csv', mimeType: 'text/csv', content });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

test('shares a link once, in the message, without waiting for the share sheet', () => {
  const share = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));

  sharing.shareText('Same board: https://benchmark.example/c/K7M2QX9P');

  expect(share.mock.calls).toEqual([[{ message: 'Same board: https://benchmark.example/c/K7M2QX9P' }]]);
});

test('shares a file with its name and type', async () => {
  await shareCsv('run_id');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/exports\/runs\.csv$/), { mimeType: 'text/csv' });
});

test('a second export replaces the first', async () => {
  await shareCsv('a long first export');

  const file = await shareCsv('second');

  expect(await file.text()).toBe('second');
});

test('deletes the exported files, also when there are none', async () => {
  const file = await shareCsv('run_id');

  await sharing.deleteExportedFiles();
  await sharing.deleteExportedFiles();

  expect(file.exists).toBe(false);
});
