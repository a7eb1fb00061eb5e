import fc from 'fast-check';

/** A fixed seed keeps property tests repeatable. */
export const PROPERTY_TEST_OPTIONS = { seed: 10303, numRuns: 300 };

export const chunkLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 120 }), {
  minLength: 1,
  maxLength: 8,
});

/** Splits `bytes` into chunks whose lengths cycle through `chunkLengths`. */
export function splitIntoChunks(bytes: Uint8Array, chunkLengths: number[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  for (let start = 0; start < bytes.length;) {
    const end = start + chunkLengths[chunks.length % chunkLengths.length];
    chunks.push(bytes.slice(start, end));
    start = end;
  }
  return chunks;
}

/** The bytes of `text` after a few deletions, truncations, and insertions of `tokens` or any byte. */
export function createMutationArbitrary(text: string, tokens: string[]): fc.Arbitrary<Uint8Array> {
  const encodeText = (content: string): number[] => [...new TextEncoder().encode(content)];
  const originalBytes = encodeText(text);
  const editArbitrary = fc.record({
    position: fc.noBias(fc.nat(originalBytes.length)),
    deleteCount: fc.oneof(
      { weight: 12, arbitrary: fc.nat(4) },
      { weight: 1, arbitrary: fc.constant(Infinity) },
    ),
    insertedBytes: fc.oneof(
      fc.constantFrom(...tokens).map(encodeText),
      fc.array(fc.nat(255), { maxLength: 1 }),
    ),
  });
  return fc.array(editArbitrary, { maxLength: 4 }).map((edits) => {
    const bytes = [...originalBytes];
    for (const edit of edits) bytes.splice(edit.position, edit.deleteCount, ...edit.insertedBytes);
    return Uint8Array.from(bytes);
  });
}
