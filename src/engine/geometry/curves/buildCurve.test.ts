import { describe, expect, it } from 'vitest';
import { getVertex } from '../forms/vector';
import { buildCurve } from './buildCurve';
import { getRange } from './math/numeric';
import { getDistance, getLength, interpolatePoints } from './math/vector';
import { readCurve } from './readCurve';
import { expectMeasure, expectPoint } from './testing/assertions';
import { ShapeFile } from './testing/shapeFile';

function traceCurve(file: ShapeFile, reference: string) {
  const curve = file.readRecord(reference, buildCurve);
  const points = curve.smoothFlags.map((_, index) => getVertex(curve.points, index));
  const length = points
    .slice(1)
    .reduce((sum, point, index) => sum + getDistance(point, points[index]), 0);
  return { ...curve, points, length, first: points[0], last: points[points.length - 1] };
}

describe('a trimmed curve', () => {
  it.each([
    { name: 'radians', isInDegrees: false, end: Math.PI / 2 },
    { name: 'degrees', isInDegrees: true, end: 90 },
    { name: 'degrees that the file does not declare', isInDegrees: false, end: 90 },
  ])('is a quarter circle when trimmed in $name', ({ isInDegrees, end }) => {
    const file = new ShapeFile({ isInDegrees });
    const arc = traceCurve(file, file.addTrimmedCurve(file.addCircle(2), 0, end));
    expectPoint(arc.last, [0, 2, 0]);
    expectMeasure(arc.length, Math.PI);
  });

  it('goes the long way round against the sense of its circle', () => {
    const file = new ShapeFile({ isInDegrees: true });
    const arc = traceCurve(file, file.addTrimmedCurve(file.addCircle(2), 0, 90, false));
    expectMeasure(arc.length, 3 * Math.PI);
  });

  it('is a full circle when the turn is written with rounded digits', () => {
    const file = new ShapeFile();
    expectMeasure(
      traceCurve(file, file.addTrimmedCurve(file.addCircle(1), 0, 6.2832)).length,
      2 * Math.PI,
    );
  });

  it('runs between two points of an ellipse, across its start', () => {
    const file = new ShapeFile();
    const ellipse = file.add('IfcEllipse', file.addPlacement2D(), 2, 1);
    const trims = [[file.addPoint([0, -1])], [file.addPoint([0, 1])]];
    const arc = traceCurve(
      file,
      file.add('IfcTrimmedCurve', ellipse, ...trims, true, '.CARTESIAN.'),
    );
    expectPoint(getRange(arc.points.map((point) => point[0])), [0, 2]);
  });

  it("scales the parameters of a line by its vector's magnitude", () => {
    const file = new ShapeFile();
    const line = traceCurve(file, file.addTrimmedCurve(file.addLine([0, 0], [3, 4], 10), 0, 1));
    expectPoint(line.last, [6, 8, 0]);
  });
});

describe('faceting', () => {
  it('keeps a circle of one metre within the chord tolerance', () => {
    const file = new ShapeFile();
    const { points } = traceCurve(file, file.addCircle(1));
    expect(getLength(interpolatePoints(points[0], points[1], 0.5))).toBeGreaterThan(0.998);
  });

  it('keeps the bulge of a short arc on a gasket', () => {
    const file = new ShapeFile({ isInDegrees: true });
    const arc = traceCurve(file, file.addTrimmedCurve(file.addCircle(0.04), 0, 20));
    expect(arc.smoothFlags).toEqual([false, true, true, false]);
  });
});

describe('a composite curve', () => {
  function addComposite(file: ShapeFile, parents: string[]): string {
    const segments = parents.map((parent) =>
      file.add('IfcCompositeCurveSegment', '.CONTINUOUS.', true, parent),
    );
    return file.add('IfcCompositeCurve', segments, false);
  }

  it('turns a segment whose sense flag is wrong', () => {
    const file = new ShapeFile();
    const parents = [file.addPolyline([0, 0], [1, 0]), file.addPolyline([1, 2], [1, 0])];
    expect(traceCurve(file, addComposite(file, parents)).length).toBe(3);
  });

  it('does not draw an arc of no length as a full circle', () => {
    const file = new ShapeFile();
    const parents = [
      file.addPolyline([0, 0], [1, 0]),
      file.addTrimmedCurve(file.addCircle(1), 0, 0),
    ];
    expect(traceCurve(file, addComposite(file, parents)).length).toBe(1);
  });

  it('is refused when its nesting stands for billions of segments', () => {
    const file = new ShapeFile();
    let curve = file.addPolyline([0, 0], [1, 0]);
    for (let depth = 0; depth < 6; depth++) curve = addComposite(file, Array(40).fill(curve));
    expect(() => traceCurve(file, curve)).toThrow('too many parts');
  });
});

describe('other curves', () => {
  it('bends an indexed curve through the middle point of an arc', () => {
    const file = new ShapeFile();
    const points = file.add('IfcCartesianPointList2D', '((1,-2),(1,0),(0,1),(-1,0))');
    const curve = file.add('IfcIndexedPolyCurve', points, [
      'IfcLineIndex((1,2))',
      'IfcArcIndex((2,3,4))',
    ]);
    expectMeasure(traceCurve(file, curve).length, 2 + Math.PI);
  });

  it('keeps a rational B-spline arc on its circle', () => {
    const file = new ShapeFile();
    const points = [file.addPoint([1, 0]), file.addPoint([1, 1]), file.addPoint([0, 1])];
    const attributes = [2, points, null, false, false, [3, 3], [0, 1], null, [1, Math.SQRT1_2, 1]];
    const arc = traceCurve(file, file.add('IfcRationalBSplineCurveWithKnots', ...attributes));
    expectPoint(getRange(arc.points.map(getLength)), [1, 1]);
    expectMeasure(arc.length, Math.PI / 2);
  });

  it('draws an IFC2X3 Bézier curve, which has no knots', () => {
    const file = new ShapeFile({ schema: 'IFC2X3' });
    const points = [file.addPoint([0, 0]), file.addPoint([1, 2]), file.addPoint([2, 0])];
    const curve = file.readRecord(file.add('IfcBezierCurve', 2, points), readCurve);
    expectPoint(curve.getPoint(0.5), [1, 1, 0]);
  });

  it('offsets a circle to its left, which is inward', () => {
    const file = new ShapeFile();
    expectMeasure(
      traceCurve(file, file.add('IfcOffsetCurve2D', file.addCircle(3), 1)).length,
      4 * Math.PI,
    );
  });

  it('mitres the corner of an offset polyline', () => {
    const file = new ShapeFile();
    const curve = file.add('IfcOffsetCurve2D', file.addPolyline([0, 0], [4, 0], [4, 4]), -1);
    expectPoint(traceCurve(file, curve).points[1], [5, -1, 0]);
  });

  it('winds a p-curve on a cylinder into a helix', () => {
    const file = new ShapeFile({ isInDegrees: true });
    const cylinder = file.add('IfcCylindricalSurface', file.addPlacement(), 1);
    const helix = traceCurve(
      file,
      file.add('IfcPcurve', cylinder, file.addPolyline([0, 0], [1080, 6])),
    );
    expectMeasure(helix.length, Math.hypot(6 * Math.PI, 6));
  });

  it('names the attribute of a circle without a radius', () => {
    const file = new ShapeFile();
    expect(() => traceCurve(file, file.addCircle(0))).toThrow('no usable Radius');
  });
});
