import { expect, it } from 'vitest';
import { formatDateTime } from './formatDate';

it("a header's ISO 8601 time prints with the month's name", () => {
  expect(formatDateTime('2011-09-07T12:28:29')).toBe('7 Sep 2011, 12:28');
});

it("a header's time in another form prints as the file has it", () => {
  expect(formatDateTime('07.09.2011')).toBe('07.09.2011');
});
