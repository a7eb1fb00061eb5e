import { beforeEach, expect, it } from 'vitest';
import { extrudePolygon } from '../forms/prism';
import { createTranslation } from '../forms/transform';
import { createGeometryContext, type GeometryContext } from '../geometryContext';
import { createModel } from '../../testing/stepFixtures';
import { shareMesh } from './movedCopies';

let context: GeometryContext;
beforeEach(() => {
  context = createGeometryContext(createModel(['#1=IFCCARTESIANPOINT((0.,0.));']), 1, 1);
});

const createBaluster = (x: number) =>
  extrudePolygon([0, 0, 1, 0, 1, 1, 1, 1, 0, 1], 1).applyTransform(createTranslation([x, 0, 0]));

it('places a baluster that is written out again as a moved copy of the first', () => {
  const first = shareMesh(createBaluster(0), context);
  first.geometry.getDisplayMesh(context);
  const second = shareMesh(createBaluster(5), context);
  expect(second.geometry).toBe(first.geometry);
  expect(second.transform).toEqual(createTranslation([5, 0, 0]));
});

it('keeps a baluster apart when any one coordinate differs by 0.01 mm', () => {
  createBaluster(0).positions.forEach((_, offset) => {
    const { geometry } = shareMesh(createBaluster(0), context);
    const changed = createBaluster(5);
    changed.positions[offset] += 1e-5;
    expect(shareMesh(changed, context).geometry).not.toBe(geometry);
  });
});

it('keeps a baluster with a painted face apart', () => {
  const { geometry } = shareMesh(createBaluster(0), context);
  const painted = createBaluster(5);
  painted.colorFacesFrom(1, 0xff);
  expect(shareMesh(painted, context).geometry).not.toBe(geometry);
});
