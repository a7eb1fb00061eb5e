// PLACEHOLDER
export function inspectFacts(): Promise<object> {
  return Promise.reject(new Error('Not implemented'));
}
