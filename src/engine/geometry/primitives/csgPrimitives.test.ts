import { describe, expect, it } from 'vitest';
import { expectPoint, expectSolid } from '../curves/testing/assertions';
import { ShapeFile } from '../curves/testing/shapeFile';

describe('a CSG primitive', () => {
  it.each([
    ['IfcBlock', [2, 3, 4], 24, [2, 3, 4]],
    ['IfcRectangularPyramid', [2, 3, 4], 8, [2, 3, 4]],
    ['IfcRightCircularCylinder', [3, 1], 3 * Math.PI, [1, 1, 3]],
    ['IfcRightCircularCone', [3, 1], Math.PI, [1, 1, 3]],
    ['IfcSphere', [1], (4 / 3) * Math.PI, [1, 1, 1]],
  ])('%s is a solid of its analytic size', (className, dimensions, volume, max) => {
    const file = new ShapeFile();
    const solid = file.measureItem(className, file.addPlacement(), ...dimensions);
    expectSolid(solid, volume);
    expectPoint(solid.max, max);
  });

  it('is refused when it is too large to facet', () => {
    const file = new ShapeFile();
    expect(() => file.measureItem('IfcSphere', file.addPlacement(), 1e9)).toThrow('too many parts');
  });
});
