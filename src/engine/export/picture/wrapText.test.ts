import { expect, test } from 'vitest';
import { wrapText } from './wrapText';

const fitsTenCharacters = (line: string) => line.length <= 10;

test('a room name that fits stays on one line', () => {
  expect(wrapText('Plant room', 2, fitsTenCharacters)).toEqual(['Plant room']);
});

test('a longer room name breaks at a space', () => {
  expect(wrapText('Staff rest room', 2, fitsTenCharacters)).toEqual(['Staff rest', 'room']);
});

test('a room name that exceeds its last line ends with an ellipsis', () => {
  expect(wrapText('Staff rest room', 1, fitsTenCharacters)).toEqual(['Staff res…']);
});
