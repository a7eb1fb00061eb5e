import { describe, expect, it } from 'vitest';
import { addLinearAxisPlacement } from '../alignment/testing/alignmentRecords';
import { expectPoint, expectSolid } from '../curves/testing/assertions';
import { ShapeFile } from '../curves/testing/shapeFile';

function addPositions(file: ShapeFile, directrix: string, distances: number[]): string[] {
  return distances.map((distance) => addLinearAxisPlacement(file, directrix, distance));
}

describe('a sectioned shape', () => {
  it('follows its curved spine between the sections', () => {
    const file = new ShapeFile({ isInDegrees: true });
    const spine = file.addTrimmedCurve(file.addCircle(4), 0, 90);
    const profile = file.addProfile('Rectangle', null, 1, 1);
    const positions = [
      file.addPlacement([4, 0, 0], [0, 1, 0], [0, 0, 1]),
      file.addPlacement([0, 4, 0], [-1, 0, 0], [0, 0, 1]),
    ];
    expectSolid(
      file.measureItem('IfcSectionedSpine', spine, [profile, profile], positions),
      2 * Math.PI,
    );
  });

  it('puts the X axis of a kerb to the left of the directrix, and Y up', () => {
    const file = new ShapeFile();
    const directrix = file.addPolyline([0, 0, 0], [100, 0, 0]);
    const kerb = file.addProfile('Rectangle', file.addPlacement2D([4, 0.5]), 2, 1);
    const solid = file.measureItem(
      'IfcSectionedSolidHorizontal',
      directrix,
      [kerb, kerb],
      addPositions(file, directrix, [10, 30]),
    );
    expectPoint([...solid.min, ...solid.max], [10, 3, 0, 30, 5, 1]);
  });

  it('widens a deck linearly round a curve', () => {
    const file = new ShapeFile();
    const directrix = file.addTrimmedCurve(file.addCircle(50), 0, 2);
    const decks = [4, 8, 8].map((width) => file.addProfile('Rectangle', null, width, 1));
    const positions = addPositions(file, directrix, [0, 50, 100]);
    expectSolid(file.measureItem('IfcSectionedSolidHorizontal', directrix, decks, positions), 700);
  });

  it('opens a lane in a surface whose sections share only some tags', () => {
    const file = new ShapeFile();
    const directrix = file.addPolyline([0, 0, 0], [100, 0, 0]);
    const sections = [
      file.addProfile('OpenCross', true, [3, 1], [0, 0], "('A','B','D')"),
      file.addProfile('OpenCross', true, [3, 3, 1], [0, 0, 0], "('A','B','C','D')"),
    ];
    const surface = file.measureItem(
      'IfcSectionedSurface',
      directrix,
      addPositions(file, directrix, [0, 10]),
      sections,
    );
    expect(surface.area).toBeCloseTo(55);
  });
});
