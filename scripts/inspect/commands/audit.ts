// PLACEHOLDER
export function inspectAudit(): Promise<object> {
  return Promise.reject(new Error('Not implemented'));
}
