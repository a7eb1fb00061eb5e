/** For browser pages and workers. The React Native thread leaves base64 to native code. */

// String.fromCharCode takes each byte as an argument, and engines limit the argument count.
const BLOCK_BYTES = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    const block = bytes.subarray(start, start + BLOCK_BYTES);
    binaryText += Reflect.apply(String.fromCharCode, null, block);
  }
  return btoa(binaryText);
}

export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binaryText = atob(base64);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}
