// PLACEHOLDER
export function timeShapes(): Promise<object> {
  return Promise.reject(new Error('Not implemented'));
}
