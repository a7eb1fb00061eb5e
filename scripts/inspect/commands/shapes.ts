// PLACEHOLDER
export function inspectShapes(): Promise<object> {
  return Promise.reject(new Error('Not implemented'));
}
