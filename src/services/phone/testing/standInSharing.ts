import { openUrlInApp } from './standInLinking';

let sharedValues: string[] = [];

/** As the share sheet does: it stores the payloads, and opens the app's own URL. */
export function shareToApp(...values: string[]) {
  sharedValues = values;
  openUrlInApp('lintel://expo-sharing');
}

export function getSharedPayloads() {
  return sharedValues.map((value) => ({ value }));
}

export function clearSharedPayloads() {
  sharedValues = [];
}
