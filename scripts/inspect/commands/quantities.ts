// PLACEHOLDER
export function inspectQuantities(): Promise<object> {
  return Promise.reject(new Error('Not implemented'));
}
