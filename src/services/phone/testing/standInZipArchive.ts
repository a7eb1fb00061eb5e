import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import type { UnzipOptions } from 'react-native-zip-archive';
import { writeDeviceFile } from './device';

export async function listContents(source: string) {
  return Object.entries(unzipSync(readFileSync(source))).map(([path, bytes]) => ({
    path,
    size: bytes.length,
    isDirectory: path.endsWith('/'),
    isEncrypted: false,
  }));
}

export async function unzip(source: string, target: string, { entries = [] }: UnzipOptions) {
  const contents = unzipSync(readFileSync(source));
  for (const name of entries) writeDeviceFile(`${target}/${name}`, contents[name]);
}
