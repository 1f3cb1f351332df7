import { readdir, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import FileShare from 'react-native-share';
import { createSharing } from './createSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'costs 2026.csv', mimeType: 'text/csv', content: 'date,payee' };

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: 1000 });
  jest.mocked(readdir).mockResolvedValue([]);
  jest.mocked(unlink).mockResolvedValue();
});

test('shares a file from the cache directory, and tolerates cancellation', async () => {
  await createSharing().shareFile(FILE);

  expect(jest.mocked(FileShare).open.mock.lastCall).toEqual([
    { url: 'file:///cache/shared/601000/costs%202026.csv', type: 'text/csv', failOnCancel: false },
  ]);
});

test('iOS removes the file when the share sheet closes', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createSharing().shareFile(FILE);

  expect(unlink).toHaveBeenCalledWith('/cache/shared/601000');
});

test('Android keeps the file for a receiver that reads it late', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createSharing().shareFile(FILE);
  jest.advanceTimersByTime(599_000);

  expect(unlink).not.toHaveBeenCalled();
});

test('Android removes the file after ten minutes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createSharing().shareFile(FILE);
  jest.advanceTimersByTime(600_000);

  expect(unlink).toHaveBeenCalledWith('/cache/shared/601000');
});

test('removes only the expired files of an earlier process at launch', async () => {
  jest.mocked(readdir).mockResolvedValue(['500', '90000']);

  createSharing();
  await jest.advanceTimersByTimeAsync(1);

  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/shared/500']]);
});
