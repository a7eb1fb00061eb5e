// V8, JavaScriptCore and Emscripten have no common error class for a failed allocation.
const OUT_OF_MEMORY_PATTERN = /allocation failed|out of memory|cannot enlarge memory|\bOOM\b/i;

export function isOutOfMemoryError(error: unknown): boolean {
  return OUT_OF_MEMORY_PATTERN.test(String(error));
}
