import { describe, expect, it } from 'vitest';
import { expectMeasure, expectPoint } from '../curves/testing/assertions';
import { ShapeFile } from '../curves/testing/shapeFile';

describe('a surface as a body', () => {
  it('leaves the hole of a curve-bounded plane open', () => {
    const file = new ShapeFile();
    const plane = file.add('IfcPlane', file.addPlacement([0, 0, 3]));
    const surface = file.measureItem('IfcCurveBoundedPlane', plane, file.addCircle(2), [
      file.addCircle(1),
    ]);
    expectMeasure(surface.area, 3 * Math.PI);
    expectPoint(surface.max, [2, 2, 3]);
  });

  it('trims a vault from a cylinder across its seam', () => {
    const file = new ShapeFile({ isInDegrees: true });
    const cylinder = file.add('IfcCylindricalSurface', file.addPlacement(), 2);
    const vault = file.measureItem(
      'IfcRectangularTrimmedSurface',
      cylinder,
      270,
      0,
      90,
      5,
      true,
      true,
    );
    expectMeasure(vault.area, 10 * Math.PI);
    expectPoint(vault.min, [0, -2, 0]);
  });

  it('bounds a panel on a cylinder by a p-curve', () => {
    const file = new ShapeFile();
    const cylinder = file.add('IfcCylindricalSurface', file.addPlacement(), 2);
    const outline = file.add(
      'IfcPcurve',
      cylinder,
      file.addPolyline([0, 0], [2, 0], [0, 3], [0, 0]),
    );
    const boundary = file.add('IfcOuterBoundaryCurve', [
      file.add('IfcCompositeCurveSegment', null, true, outline),
    ]);
    expectMeasure(file.measureItem('IfcCurveBoundedSurface', cylinder, [boundary], false).area, 6);
  });

  it('gives an extruded closed curve no end caps', () => {
    const file = new ShapeFile();
    const profile = file.addProfile('Rectangle', null, 1, 2);
    const surface = file.measureItem(
      'IfcSurfaceOfLinearExtrusion',
      profile,
      null,
      file.addDirection([0, 0, 1]),
      3,
    );
    expect(surface.area).toBeCloseTo(18);
  });

  it('revolves a line into a cone', () => {
    const file = new ShapeFile();
    const profile = file.addProfile('ArbitraryOpen', file.addPolyline([3, 0], [0, 4]));
    const cone = file.measureItem(
      'IfcSurfaceOfRevolution',
      profile,
      null,
      file.addAxis([0, 0, 0], [0, 1, 0]),
    );
    expectMeasure(cone.area, 15 * Math.PI);
  });

  it('curves a saddle roof whose edges are all straight', () => {
    const file = new ShapeFile();
    const points = [-1, 1].map((x) => [-1, 1].map((y) => file.addPoint([x, y, x * y])));
    const attributes = [1, 1, points, null, false, false, false, [2, 2], [2, 2], [0, 1], [0, 1]];
    expectMeasure(file.measureItem('IfcBSplineSurfaceWithKnots', ...attributes).area, 5.1232);
  });
});
