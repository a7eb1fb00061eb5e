import { Directory, File } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import type { ExternalFile, IncomingFiles } from '../fileExchange';
import { TaskQueue } from '../taskQueue';
import { INCOMING_DIRECTORY } from './phonePaths';

const FILE_URI_PATTERN = /^(file|content):/;

// Two links that arrive together must not both take the same shared files.
const deliveries = new TaskQueue();
let nextDirectoryNumber = 0;

/**
 * Copies a file that the system lends only briefly. Copying into a directory also resolves the
 * display name of an Android `content://` URI, whose own path may be only a number.
 */
async function stageFile(uri: string): Promise<ExternalFile> {
  const source = new File(uri);
  const directory = new Directory(INCOMING_DIRECTORY, String(nextDirectoryNumber++));
  try {
    directory.create({ intermediates: true, idempotent: true });
    await source.copy(directory);
  } catch (error) {
    // The import then tries the original, and records a second failure on the Library entry.
    console.error(`Staging ${uri} failed.`, error);
    return { name: source.name, uri, sizeBytes: null };
  }
  // iOS puts an opened file in the app's Inbox, and leaves its removal to the app.
  if (Platform.OS === 'ios' && source.parentDirectory.name === 'Inbox') source.delete();
  const [copy] = directory.list();
  return { name: copy.name, uri: copy.uri, sizeBytes: copy.size };
}

/** "Open in" gives the file's URL. The share sheet gives the app's own URL, and leaves payloads. */
async function collectFiles(url: string | null): Promise<ExternalFile[]> {
  if (url !== null && FILE_URI_PATTERN.test(url)) return [await stageFile(url)];
  // Not the resolved payloads: resolving a shared web link would request it.
  const uris = getSharedPayloads().map((payload) => payload.value);
  const files = await Promise.all(uris.filter((uri) => FILE_URI_PATTERN.test(uri)).map(stageFile));
  if (uris.length > 0) clearSharedPayloads();
  return files;
}

export const phoneIncomingFiles: IncomingFiles = {
  subscribe(listener) {
    const receiveUrl = (url: string | null): void => {
      deliveries.enqueue(() => collectFiles(url)).then(listener.onFiles, listener.onError);
    };
    // On each subscription: Android can start a new activity in a process that is still running.
    getInitialURL().then(receiveUrl, listener.onError);
    const subscription = addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  },
};
