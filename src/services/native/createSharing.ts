import {
  CachesDirectoryPath,
  mkdir,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform, Share as TextShare } from 'react-native';
import FileShare from 'react-native-share';
import type { SharedFile, Sharing } from '../AppServices';

/** react-native-share's Android file provider exposes only the cache directory. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** An Android receiver reads the file after the share sheet closes, and never reports when. */
const FILE_RETENTION_MS = 10 * 60_000;

/** Each share has its own subdirectory, whose name is its expiry time in epoch milliseconds. */
async function scheduleExistingFileRemovals(): Promise<void> {
  await mkdir(SHARE_DIRECTORY);
  for (const name of await readdir(SHARE_DIRECTORY)) {
    scheduleRemoval(Number(name));
  }
}

function scheduleRemoval(expiresAt: number): void {
  setTimeout(() => {
    // The system can clear the cache first, which makes `unlink` reject.
    unlink(`${SHARE_DIRECTORY}/${expiresAt}`).catch(() => {});
  }, expiresAt - Date.now());
}

async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const expiresAt = Date.now() + FILE_RETENTION_MS;
  const directory = `${SHARE_DIRECTORY}/${expiresAt}`;
  await mkdir(directory);
  scheduleRemoval(expiresAt);
  await writeFile(`${directory}/${fileName}`, content, 'utf8');
  await FileShare.open({
    url: `file://${directory}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    failOnCancel: false,
  });
  if (Platform.OS === 'ios') {
    await unlink(directory);
  }
}

export function createSharing(): Sharing {
  // Covers files whose timer ended with the previous process.
  void scheduleExistingFileRemovals();
  return {
    async shareText(text) {
      await TextShare.share({ message: text });
    },
    shareFile,
  };
}
