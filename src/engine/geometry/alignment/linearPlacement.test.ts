import { describe, expect, it } from 'vitest';
import { readCurve } from '../curves/readCurve';
import { expectPoint } from '../curves/testing/assertions';
import { ShapeFile, formatLength } from '../curves/testing/shapeFile';
import { getColumn } from '../forms/transform';
import { resolveObjectPlacement } from '../placement/objectPlacement';
import {
  addCurveSegment,
  addDistanceExpression,
  addLinearAxisPlacement,
  addPlanCurve,
} from './testing/alignmentRecords';

function placeAlong(file: ShapeFile, curve: string, distance: number, offsets?: number[]) {
  const placement = file.add(
    'IfcLinearPlacement',
    null,
    addLinearAxisPlacement(file, curve, distance, offsets),
  );
  const transform = file.readRecord(placement, resolveObjectPlacement);
  return {
    origin: getColumn(transform, 3),
    heading: Math.atan2(transform[1], transform[0]),
    up: getColumn(transform, 2),
  };
}

/** A straight track whose cant grows to 0.1 rad and 0.08 m over 100 m. */
function addCantedTrack(file: ShapeFile, transition: string): string {
  const end = file.addPlacement([100, 0.08, 0], [0, -Math.sin(0.1), Math.cos(0.1)]);
  const segment = addCurveSegment(file, transition, 100, file.addPlacement());
  return file.add('IfcSegmentedReferenceCurve', [segment], false, addPlanCurve(file), end);
}

describe('an element placed along an IFC4X3 alignment', () => {
  it('stands to the left of a polyline, at a distance and not a parameter', () => {
    const file = new ShapeFile();
    const curve = file.addPolyline([0, 0, 0], [10, 0, 0], [10, 20, 0]);
    expectPoint(placeAlong(file, curve, 15, [2, 1]).origin, [8, 5, 1]);
  });

  it('turns right on an arc of negative length', () => {
    const file = new ShapeFile({ isInDegrees: true });
    const curve = addPlanCurve(file, file.addCircle(100), -200);
    expectPoint(placeAlong(file, curve, 50 * Math.PI).origin, [100, -100, 0]);
  });

  it('follows a release candidate segment, which has no start', () => {
    const file = new ShapeFile({ schema: 'IFC4X3_RC2' });
    const segment = file.add(
      'IfcCurveSegment',
      null,
      file.addPlacement2D([5, 0], [0, 1]),
      formatLength(50),
      file.addLine(),
    );
    expectPoint(placeAlong(file, file.add('IfcCompositeCurve', [segment]), 20).origin, [5, 20, 0]);
  });

  it('stands on its own segment though a later one is broken', () => {
    const file = new ShapeFile();
    const segments = [file.addLine(), file.addCircle(0)].map((parent) =>
      addCurveSegment(file, parent, 50),
    );
    expectPoint(placeAlong(file, file.add('IfcCompositeCurve', segments), 20).origin, [20, 0, 0]);
  });

  it('follows the Fresnel integrals on a clothoid', () => {
    const file = new ShapeFile();
    const curve = addPlanCurve(file, file.add('IfcClothoid', null, 100 / Math.sqrt(Math.PI)));
    expectPoint(placeAlong(file, curve, 100).origin, [77.98934, 43.825915, 0]);
  });

  it.each([
    ['IfcClothoid', [-200], -0.125],
    ['IfcCosineSpiral', [-600, 600], 1 / 6],
    ['IfcSineSpiral', [-600 * Math.PI, Math.sqrt(30_000)], 1 / 6],
    ['IfcSecondOrderPolynomialSpiral', [100, null, -1000], 1 / 3 - 0.1],
    ['IfcThirdOrderPolynomialSpiral', [-100, 100], 1 / 12],
    ['IfcSeventhOrderPolynomialSpiral', [100], 1 / 8],
  ])('faces along the end of an %s', (className, terms, heading) => {
    const file = new ShapeFile();
    const curve = addPlanCurve(file, file.add(className, null, ...terms));
    expect(placeAlong(file, curve, 100).heading).toBeCloseTo(heading, 6);
  });

  it('takes its height from a parabola, at a distance measured in plan', () => {
    const file = new ShapeFile();
    const parabola = file.add('IfcPolynomialCurve', file.addPlacement2D(), [0, 1], [0, 0.1, 0.001]);
    const segment = addCurveSegment(file, parabola, 100, file.addPlacement2D([0, 20], [1, 0.1]));
    const curve = file.add('IfcGradientCurve', [segment], false, addPlanCurve(file));
    expectPoint(placeAlong(file, curve, 50).origin, [50, 0, 27.5]);
  });

  it('rises and leans with the cant, by the law of its transition', () => {
    const file = new ShapeFile();
    const track = addCantedTrack(file, file.add('IfcCosineSpiral', null, -2500, 2500));
    const { origin, up } = placeAlong(file, track, 100 / 3);
    expectPoint(origin, [100 / 3, 0, 0.02]);
    expect(up[1]).toBeCloseTo(-Math.sin(0.025), 5);
  });

  it('follows an offset curve that widens between two stations', () => {
    const file = new ShapeFile();
    const basis = addPlanCurve(file);
    const offsets = [
      addDistanceExpression(file, basis, 20, [2, 0]),
      addDistanceExpression(file, basis, 60, [6, 0]),
    ];
    const curve = file.add('IfcOffsetCurveByDistances', basis, offsets);
    expectPoint(
      [0, 30, 90].map((distance) => placeAlong(file, curve, distance).origin[1]),
      [2, 3, 6],
    );
  });
});

describe('a rail swept along a canted track', () => {
  it.each([
    ['IfcFixedReferenceSweptAreaSolid', 0.13],
    ['IfcDirectrixDerivedReferenceSweptAreaSolid', 0.23],
  ])('as an %s reaches a height of %f m', (className, height) => {
    const file = new ShapeFile();
    const profile = file.addProfile('Rectangle', null, 0.1, 2);
    const track = addCantedTrack(file, file.addLine());
    const solid = file.measureItem(
      className,
      profile,
      null,
      track,
      null,
      null,
      file.addDirection([0, 0, 1]),
    );
    expect(solid.max[2]).toBeCloseTo(height);
  });
});

describe('an element placed along an IfcAlignmentCurve', () => {
  /** Starts at station 1000 with a left turn of radius 100 m, over a crest. */
  function addAlignmentCurve(file: ShapeFile): string {
    const arc = file.add('IfcCircularArcSegment2D', file.addPoint([0, 0]), 0, 400, 100, true);
    const horizontal = file.add('IfcAlignment2DHorizontal', 1000, [
      file.add('IfcAlignment2DHorizontalSegment', null, null, null, arc),
    ]);
    const crest = file.add(
      'IfcAlignment2DVerSegParabolicArc',
      '$,$,$',
      1000,
      400,
      50,
      0.02,
      5000,
      true,
    );
    return file.add('IfcAlignmentCurve', horizontal, file.add('IfcAlignment2DVertical', [crest]));
  }

  it.each([
    { schema: 'IFC4X1', inheritedAttributes: [] },
    { schema: 'IFC4X3_RC1', inheritedAttributes: [null] },
  ])('stands at its station in $schema', ({ schema, inheritedAttributes }) => {
    const file = new ShapeFile({ schema });
    const distance = file.add('IfcDistanceExpression', 1100, -10);
    const placement = file.add(
      'IfcLinearPlacement',
      ...inheritedAttributes,
      addAlignmentCurve(file),
      distance,
    );
    const origin = getColumn(file.readRecord(placement, resolveObjectPlacement), 3);
    expectPoint(origin, [110 * Math.sin(1), 100 - 110 * Math.cos(1), 51]);
  });

  it.each(['BIQUADRATICPARABOLA', 'BLOSSCURVE', 'CLOTHOIDCURVE', 'COSINECURVE', 'SINECURVE'])(
    'turns half as far on a %s as on its end radius',
    (kind) => {
      const file = new ShapeFile({ schema: 'IFC4X1' });
      const attributes = [file.addPoint([0, 0]), 0, 60, null, 300, true, true, `.${kind}.`];
      const curve = file.readRecord(
        file.add('IfcTransitionCurveSegment2D', ...attributes),
        readCurve,
      );
      expectPoint(curve.getDerivative(60), [Math.cos(0.1), Math.sin(0.1), 0]);
    },
  );
});
