import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const DEVICE_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'lintel-phone-'));
export const DOCUMENT_DIRECTORY = path.join(DEVICE_DIRECTORY, 'Documents');
export const CACHES_DIRECTORY = path.join(DEVICE_DIRECTORY, 'Caches');

/** The files behind Android's `content://` URIs. */
export const providedPathsByUri = new Map<string, string>();

export function writeDeviceFile(filePath: string, content: string | Uint8Array) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/** As iOS does for "open in". Returns the file's URL. */
export function addInboxFile(name: string, content: string | Uint8Array) {
  const filePath = path.join(DOCUMENT_DIRECTORY, 'Inbox', name);
  writeDeviceFile(filePath, content);
  return pathToFileURL(filePath).href;
}

/** As an Android content provider does. The URI that it returns does not hold the name. */
export function addProvidedFile(name: string, content: string | Uint8Array) {
  const fileNumber = String(providedPathsByUri.size);
  const filePath = path.join(DEVICE_DIRECTORY, 'provider', fileNumber, name);
  const uri = `content://messages/attachments/${fileNumber}`;
  writeDeviceFile(filePath, content);
  providedPathsByUri.set(uri, filePath);
  return uri;
}

export function deleteDeviceFiles() {
  rmSync(DEVICE_DIRECTORY, { recursive: true, force: true });
}
