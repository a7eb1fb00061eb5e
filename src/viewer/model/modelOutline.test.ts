import { expect, test } from 'vitest';
import { appendChunkElement } from '../../engine/mesh/chunkElement';
import type { Bounds } from '../../engine/mesh/meshChunk';
import { createBox, mergeBoxes } from '../bounds';
import { buildModelOutline } from './modelOutline';

const NO_INDICES = { start: 0, count: 0 };

function createMast(x: number, height: number): Bounds {
  return { min: [x, 0, 0], max: [x + 1, 1, height] };
}

function buildOutline(elements: Bounds[], focusElements = elements) {
  const rows: number[] = [];
  elements.forEach((bounds, id) => {
    const ranges = { opaque: NO_INDICES, transparent: NO_INDICES, edges: NO_INDICES };
    appendChunkElement(rows, { id, shapeIndex: id, bounds, isClosed: true, ...ranges });
  });
  return buildModelOutline(
    [{ elements: new Float64Array(rows) }],
    mergeBoxes(focusElements.map(createBox)),
  );
}

test('an outlier is not part of the outline', () => {
  const masts = [createMast(0, 4), createMast(10, 4)];
  expect(buildOutline([...masts, createMast(9000, 1)], masts).boxes).toEqual(masts.map(createBox));
});

test('signals that are kilometres apart are first seen from beside the largest', () => {
  const tallSignal = createMast(2000, 6);
  expect(buildOutline([createMast(0, 4), tallSignal, createMast(5000, 4)]).closeUp).toEqual(
    createBox(tallSignal),
  );
});

test('a fence of the same length is first seen whole', () => {
  const posts = Array.from({ length: 2500 }, (_, index) => createMast(index * 2, 2));
  expect(buildOutline(posts).closeUp).toBeNull();
});
