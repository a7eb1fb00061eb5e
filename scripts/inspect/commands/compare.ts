// PLACEHOLDER
export function inspectCompare(): Promise<object> {
  return Promise.reject(new Error('Not implemented'));
}
