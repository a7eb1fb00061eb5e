import { constants, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { DOCUMENT_DIRECTORY } from './device';

export const pathsExcludedFromBackup: string[] = [];

export default {
  ios: { excludeFromBackupKey: async (path: string) => void pathsExcludedFromBackup.push(path) },
  fs: {
    dirs: { DocumentDir: DOCUMENT_DIRECTORY },
    appendFile: fs.appendFile,
    ls: fs.readdir,
    mv: fs.rename,
    readFile: fs.readFile,
    writeFile: fs.writeFile,
    cp: (source: string, target: string) => fs.copyFile(source, target, constants.COPYFILE_EXCL),
    exists: async (path: string) => existsSync(path),
    unlink: (path: string) => fs.rm(path, { recursive: true }),
    async slice(source: string, target: string, start: number, end: number) {
      await fs.writeFile(target, (await fs.readFile(source)).subarray(start, end));
    },
    async stat(path: string) {
      const { size, mtimeMs } = await fs.stat(path);
      return { size, lastModified: mtimeMs };
    },
  },
};
