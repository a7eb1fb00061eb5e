import { expect, it } from 'vitest';
import { formatId } from './stepLiterals';

it.each([7, 999, 1000, 1007, 12_034, 1_000_100])('writes record %i with all its digits', (id) => {
  expect(formatId(id)).toBe(`#${id}`);
});
