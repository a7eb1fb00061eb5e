import { describe, expect, it } from 'vitest';
import { getSignedArea } from '../../signedArea';
import { getRange } from '../curves/math/numeric';
import { expectMeasure, expectPoint } from '../curves/testing/assertions';
import { ShapeFile } from '../curves/testing/shapeFile';
import { buildProfile } from './buildProfile';
import { listRingPoints, listRings } from './math/rings';

/** The area between a square corner and its fillet of radius 1. */
const FILLET_AREA = 1 - Math.PI / 4;

function measureProfile(file: ShapeFile, reference: string) {
  const rings = listRings(file.readRecord(reference, buildProfile));
  const points = rings.flatMap(listRingPoints);
  return {
    area: rings.reduce((sum, ring) => sum + getSignedArea(ring.points), 0),
    xRange: getRange(points.map((point) => point[0])),
    points,
  };
}

describe('a parameterised profile', () => {
  it.each([
    ['Rectangle', [4, 6], 24],
    ['RoundedRectangle', [4, 6, 1], 24 - 4 * FILLET_AREA],
    ['RoundedRectangle', [2, 6, 1], 8 + Math.PI],
    ['RectangleHollow', [8, 6, 1, 1, 2], 24 - 12 * FILLET_AREA],
    ['Circle', [2], 4 * Math.PI],
    ['CircleHollow', [2, 1], 3 * Math.PI],
    ['Ellipse', [2, 1], 2 * Math.PI],
    ['IShape', [10, 20, 1, 2, 2], 56 + 16 * FILLET_AREA],
    ['IShape', [10, 20, 1, 2, null, null, 0.1], 56],
    ['AsymmetricIShape', [10, 20, 1, 2, null, 6, 1], 43],
    ['LShape', [10, 8, 2, 3, 1], 32 + 7 * FILLET_AREA],
    ['LShape', [10, null, 1], 19],
    ['TShape', [10, 8, 1, 2, 2], 24 + 8 * FILLET_AREA],
    ['UShape', [10, 5, 1, 2, 2, 1], 26 + 6 * FILLET_AREA],
    ['ZShape', [10, 5, 1, 2, 2, 1], 26 + 6 * FILLET_AREA],
    ['CShape', [10, 6, 1, 3, 1], 24 - 12 * FILLET_AREA],
    ['Trapezium', [6, 2, 3, 1], 12],
  ])('%s %j has the area of its section', (kind, dimensions, expectedArea) => {
    const file = new ShapeFile();
    const { area } = measureProfile(file, file.addProfile(kind, null, ...dimensions));
    expectMeasure(area, expectedArea, 0.003);
  });

  it.each([
    ['AsymmetricIShape', [10, 20, 1, 2, null, 6, 1], 43],
    ['CraneRailAShape', [10, 12, null, 4, 3, 2, 2, 6, 1, 2, 3], 44],
    ['CraneRailFShape', [10, 4, null, 3, 2, 2, 1, 2], 28],
  ])('%s of IFC2X3 has the area of its section', (kind, dimensions, expectedArea) => {
    const file = new ShapeFile({ schema: 'IFC2X3' });
    expect(measureProfile(file, file.addProfile(kind, null, ...dimensions)).area).toBeCloseTo(
      expectedArea,
    );
  });

  it('thins a sloped channel flange toward its tip', () => {
    const file = new ShapeFile();
    const channel = file.addProfile('UShape', null, 10, 4, 1, 2, null, null, Math.atan(0.1));
    expectPoint(measureProfile(file, channel).points[2], [2, -3.2, 0]);
  });

  it('shrinks fillets that do not fit', () => {
    const file = new ShapeFile();
    expectMeasure(
      measureProfile(file, file.addProfile('RoundedRectangle', null, 2, 2, 5)).area,
      Math.PI,
    );
  });

  it('is moved and turned by its position', () => {
    const file = new ShapeFile();
    const profile = file.addProfile('Rectangle', file.addPlacement2D([10, 0], [0, 1]), 4, 2);
    expectPoint(measureProfile(file, profile).xRange, [9, 11]);
  });
});

describe('a profile made of curves or other profiles', () => {
  it('subtracts a void whichever way the curves wind', () => {
    const file = new ShapeFile();
    const outline = file.addPolyline([-2, -2], [-2, 2], [2, 2], [2, -2], [-2, -2]);
    const profile = file.add('IfcArbitraryProfileDefWithVoids', '.AREA.', null, outline, [
      file.addCircle(1),
    ]);
    expectMeasure(measureProfile(file, profile).area, 16 - Math.PI);
  });

  it('keeps a positive area when mirrored', () => {
    const file = new ShapeFile();
    const parent = file.addProfile('Rectangle', file.addPlacement2D([3, 0]), 2, 2);
    expect(measureProfile(file, file.addProfile('Mirrored', parent))).toMatchObject({
      area: 4,
      xRange: [-4, -2],
    });
  });

  it('is scaled by the operator of a derived profile', () => {
    const file = new ShapeFile();
    const operator = file.add(
      'IfcCartesianTransformationOperator2D',
      null,
      null,
      file.addPoint([0, 0]),
      3,
    );
    const profile = file.addProfile('Derived', file.addProfile('Rectangle', null, 1, 2), operator);
    expect(measureProfile(file, profile).area).toBe(18);
  });

  it('holds every part of a composite profile', () => {
    const file = new ShapeFile();
    const parts = [0, 5].map((x) =>
      file.addProfile('Rectangle', file.addPlacement2D([x, 0]), 1, 2),
    );
    expect(measureProfile(file, file.addProfile('Composite', parts)).area).toBe(4);
  });

  it('keeps the thickness of a folded sheet round its corner', () => {
    const file = new ShapeFile();
    const sheet = file.addProfile('CenterLine', file.addPolyline([0, 0], [4, 0], [4, 3]), 0.2);
    expect(measureProfile(file, sheet).area).toBeCloseTo(1.4, 6);
  });

  it('makes a tube of a closed centre line', () => {
    const file = new ShapeFile();
    expectMeasure(
      measureProfile(file, file.addProfile('CenterLine', file.addCircle(2), 0.5)).area,
      2 * Math.PI,
    );
  });

  it('lays out a road camber from its offset point', () => {
    const file = new ShapeFile({ isInDegrees: true });
    const camber = file.addProfile(
      'OpenCross',
      true,
      [3, 3],
      [45, -45],
      null,
      file.addPoint([-3, 0]),
    );
    expectPoint(measureProfile(file, camber).points.flat(), [-3, 0, 0, 0, 3, 0, 3, 0, 0]);
  });
});
