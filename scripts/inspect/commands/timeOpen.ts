// PLACEHOLDER
export function timeOpen(): Promise<object> {
  return Promise.reject(new Error('Not implemented'));
}
