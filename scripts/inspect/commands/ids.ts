// PLACEHOLDER
export function inspectIds(): Promise<object> {
  return Promise.reject(new Error('Not implemented'));
}
