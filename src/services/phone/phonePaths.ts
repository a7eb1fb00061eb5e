import { Directory, File, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';

export const INCOMING_DIRECTORY = new Directory(Paths.cache, 'incoming');
/** Files that wait to be copied in: ours, expo-document-picker's, and expo-gl's snapshots. */
export const STAGING_DIRECTORIES = [
  INCOMING_DIRECTORY,
  new Directory(Paths.cache, 'DocumentPicker'),
  new Directory(Paths.cache, 'GLView'),
];

/** blob-util and zip-archive take plain paths, where Expo's modules take URIs. */
export function toAbsolutePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${path}`;
}

export function convertUriToPath(uri: string): string {
  return uri.startsWith('file:') ? decodeURIComponent(uri.replace(/^file:\/+/, '/')) : uri;
}

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function createParentDirectory(path: string): void {
  getDocumentFile(path).parentDirectory.create({ intermediates: true, idempotent: true });
}
