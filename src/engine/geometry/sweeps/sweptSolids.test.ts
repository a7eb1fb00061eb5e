import { describe, expect, it } from 'vitest';
import { expectMeasure, expectPoint, expectSolid } from '../curves/testing/assertions';
import { ShapeFile, formatLength } from '../curves/testing/shapeFile';

describe('a revolved solid', () => {
  it.each([
    { degrees: 90, axisY: 1 },
    { degrees: 90, axisY: -1 },
    { degrees: 360, axisY: 1 },
  ])("has Pappus's volume over $degrees° about Y = $axisY", ({ degrees, axisY }) => {
    const file = new ShapeFile({ isInDegrees: true });
    const profile = file.addProfile('Rectangle', null, 1, 2);
    const axis = file.addAxis([3, 0, 0], [0, axisY, 0]);
    expectSolid(
      file.measureItem('IfcRevolvedAreaSolid', profile, null, axis, degrees),
      (6 * Math.PI * degrees) / 180,
    );
  });

  it('narrows to its end profile in a reducing bend', () => {
    const file = new ShapeFile();
    const [start, end] = [2, 1].map((radius) => file.addProfile('Circle', null, radius));
    const axis = file.addAxis([6, 0, 0], [0, 1, 0]);
    expectSolid(
      file.measureItem('IfcRevolvedAreaSolidTapered', start, null, axis, 1, end),
      14 * Math.PI,
    );
  });
});

describe('a tapered extrusion', () => {
  function measureTaper(file: ShapeFile, start: string, end: string) {
    return file.measureItem(
      'IfcExtrudedAreaSolidTapered',
      start,
      null,
      file.addDirection([0, 0, 1]),
      3,
      end,
    );
  }

  it('is a frustum between circles with different facet counts', () => {
    const file = new ShapeFile();
    expectSolid(
      measureTaper(file, file.addProfile('Circle', null, 2), file.addProfile('Circle', null, 0.2)),
      4.44 * Math.PI,
    );
  });

  it('joins a square duct to a round one', () => {
    const file = new ShapeFile();
    const solid = measureTaper(
      file,
      file.addProfile('Rectangle', null, 2, 2),
      file.addProfile('Circle', null, 1),
    );
    expectSolid(solid, 8 + Math.PI);
  });

  it('encloses the ruled volume when its end is twisted', () => {
    const file = new ShapeFile();
    const end = file.addProfile('Rectangle', file.addPlacement2D([0, 0], [1, Math.sqrt(3)]), 1, 1);
    expectSolid(measureTaper(file, file.addProfile('Rectangle', null, 1, 1), end), 2.5, 1e-6);
  });
});

describe('a swept disk', () => {
  function addBentPath(file: ShapeFile): string {
    return file.addPolyline([0, 0, 0], [10, 0, 0], [10, 10, 0], [10, 10, 10]);
  }

  it.each([
    { name: 'no range', range: [null, null], length: 30 },
    { name: 'a range of segments', range: [1, 2.5], length: 15 },
    { name: 'the normalised range', range: [0, 1], length: 30 },
    { name: 'a range written as a length', range: [0, 30], length: 30 },
  ])('keeps its section round mitred corners with $name', ({ range, length }) => {
    const file = new ShapeFile();
    expectSolid(
      file.measureItem('IfcSweptDiskSolid', addBentPath(file), 1, null, ...range),
      length * Math.PI,
    );
  });

  it('is a pipe with rounded bends when polygonal', () => {
    const file = new ShapeFile();
    const pipe = file.measureItem(
      'IfcSweptDiskSolidPolygonal',
      addBentPath(file),
      1,
      0.5,
      null,
      null,
      4,
    );
    expectSolid(pipe, 0.75 * Math.PI * (14 + 4 * Math.PI));
  });

  it('has no end caps on a closed path', () => {
    const file = new ShapeFile();
    const ring = file.measureItem('IfcSweptDiskSolid', file.addCircle(2), 1);
    expect(ring.isClosed).toBe(true);
    expectMeasure(ring.area, 8 * Math.PI ** 2);
  });

  it('gives a reason when its path has no length', () => {
    const file = new ShapeFile();
    const path = file.addPolyline([1, 1, 1], [1, 1, 1]);
    expect(() => file.measureItem('IfcSweptDiskSolid', path, 1)).toThrow('has no length');
  });
});

describe('a profile swept along a directrix', () => {
  function measureSweep(
    file: ShapeFile,
    className: string,
    range: (string | null)[],
    reference: string,
  ) {
    const profile = file.addProfile('Rectangle', file.addPlacement2D([1, 0.5]), 2, 1);
    return file.measureItem(
      className,
      profile,
      null,
      file.addPolyline([0, 0, 0], [10, 0, 0]),
      ...range,
      reference,
    );
  }

  it('points its X axis along the fixed reference, between two lengths', () => {
    const file = new ShapeFile();
    const solid = measureSweep(
      file,
      'IfcFixedReferenceSweptAreaSolid',
      [2, 7].map(formatLength),
      file.addDirection([0, 0, 1]),
    );
    expectSolid(solid, 10);
    expectPoint([...solid.min, ...solid.max], [2, -1, 0, 7, 0, 2]);
  });

  it('points its X axis along the normal of the reference surface', () => {
    const file = new ShapeFile();
    const plane = file.add('IfcPlane', file.addPlacement([0, 0, 0], [0, 1, 0]));
    expectPoint(
      measureSweep(file, 'IfcSurfaceCurveSweptAreaSolid', [null, null], plane).max,
      [10, 2, 1],
    );
  });
});
