import { expect, it } from 'vitest';
import { addHashes, hashNumber, hashText } from './contentHash';

it('gives half a million similar marks and lengths a hash each', () => {
  const seed = hashText('Mark', 0);
  const hashes = Array.from({ length: 250_000 }, (_, index) => [
    hashText(`D-${index}`, seed),
    hashNumber(Math.fround(index / 1000), seed),
  ]).flat();
  expect(new Set(hashes).size).toBe(hashes.length);
});

it('tells a door from one whose width and height are swapped', () => {
  const hashSize = (width: number, height: number) =>
    addHashes(hashNumber(width, hashText('Width', 0)), hashNumber(height, hashText('Height', 0)));
  expect(hashSize(1, 2)).not.toBe(hashSize(2, 1));
});

it('keeps the hash by which a stored IDS file is recognised', () => {
  expect(hashText('<ids/>', 0)).toBe(2274378688386026);
});
