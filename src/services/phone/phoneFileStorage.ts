import { Directory, FileMode, Paths } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../fileStorage';
import {
  convertUriToPath,
  createParentDirectory,
  getDocumentFile,
  STAGING_DIRECTORIES,
  toAbsolutePath,
} from './phonePaths';

const { fs } = BlobUtil;

function hasPath(path: string): Promise<boolean> {
  return fs.exists(toAbsolutePath(path));
}

async function removePath(path: string): Promise<void> {
  if (await hasPath(path)) await fs.unlink(toAbsolutePath(path));
}

/** Returns the absolute path. On iOS, `cp` and `mv` fail if the target exists. */
async function prepareTarget(path: string): Promise<string> {
  await removePath(path);
  createParentDirectory(path);
  return toAbsolutePath(path);
}

export const phoneFileStorage: FileStorage = {
  removePath,

  async copyIn({ uri }, path) {
    const sourcePath = convertUriToPath(uri);
    await fs.cp(sourcePath, await prepareTarget(path));
    const isStaged = STAGING_DIRECTORIES.some((directory) => uri.startsWith(directory.uri));
    if (isStaged) await fs.unlink(sourcePath);
  },

  async readRange(path, offset, length) {
    const handle = getDocumentFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  readBase64: (path) => fs.readFile(toAbsolutePath(path), 'base64'),

  async writeBase64(path, base64) {
    await fs.writeFile(await prepareTarget(path), base64, 'base64');
  },

  async getInfo(path) {
    if (!(await hasPath(path))) return null;
    const { size, lastModified } = await fs.stat(toAbsolutePath(path));
    return { sizeBytes: size, modifiedAt: lastModified };
  },

  async moveFile(sourcePath, targetPath) {
    await fs.mv(toAbsolutePath(sourcePath), await prepareTarget(targetPath));
  },

  listDirectory: async (path) => ((await hasPath(path)) ? fs.ls(toAbsolutePath(path)) : []),

  async measureDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },

  hasFreeSpace: async (sizeBytes) => sizeBytes <= Paths.availableDiskSpace,
};
