import { describe, expect, it } from 'vitest';
import { expectMeasure, expectSolid } from '../curves/testing/assertions';
import { ShapeFile } from '../curves/testing/shapeFile';

type EdgeUse = [edge: string, isForward: boolean];

class BrepFile extends ShapeFile {
  addEdge(curve: string, start: number[], end = start): string {
    const vertices = [start, end].map((point) => this.add('IfcVertexPoint', this.addPoint(point)));
    return this.add('IfcEdgeCurve', ...vertices, curve, true);
  }

  /** A counter-clockwise circle about the Z axis. */
  addRim(radius: number, z: number): string {
    return this.addEdge(this.addCircle(radius, [0, 0, z]), [radius, 0, z]);
  }

  addBound(...uses: EdgeUse[]): string {
    const edges = uses.map((use) => this.add('IfcOrientedEdge', '*', '*', ...use));
    return this.add('IfcFaceBound', this.add('IfcEdgeLoop', edges), true);
  }

  addSurface(className: string, ...radii: number[]): string {
    return this.add(className, this.addPlacement(), ...radii);
  }

  addFace(surface: string, ...bounds: string[]): string {
    return this.add('IfcAdvancedFace', bounds, surface, true);
  }

  addCap(use: EdgeUse): string {
    return this.addFace(this.addSurface('IfcPlane'), this.addBound(use));
  }

  measureBrep(...faces: string[]) {
    return this.measureItem('IfcAdvancedBrep', this.add('IfcClosedShell', faces));
  }
}

describe('a cylindrical face', () => {
  function createColumn() {
    const file = new BrepFile();
    const [bottom, top] = [file.addRim(1, 0), file.addRim(1, 3)];
    const caps = [file.addCap([bottom, false]), file.addCap([top, true])];
    const rims = [file.addBound([bottom, true]), file.addBound([top, false])];
    return { file, bottom, top, caps, rims, cylinder: file.addSurface('IfcCylindricalSurface', 1) };
  }

  it('closes a column between two rims without a seam edge', () => {
    const { file, caps, rims, cylinder } = createColumn();
    expectSolid(file.measureBrep(file.addFace(cylinder, ...rims), ...caps), 3 * Math.PI);
  });

  it('closes a column whose loop runs up and down a seam edge', () => {
    const { file, bottom, top, caps, cylinder } = createColumn();
    const seam = file.addEdge(file.addLine([1, 0, 0], [0, 0, 1]), [1, 0, 0], [1, 0, 3]);
    const bound = file.addBound([bottom, true], [seam, true], [top, false], [seam, false]);
    expectSolid(file.measureBrep(file.addFace(cylinder, bound), ...caps), 3 * Math.PI);
  });

  it('closes a column whose surface is extruded from a tilted curve', () => {
    const { file, caps, rims } = createColumn();
    const ellipse = file.add('IfcEllipse', file.addPlacement([0, 0, 0], [0, 1, 1]), 1, Math.SQRT2);
    const profile = file.addProfile('ArbitraryOpen', ellipse);
    const surface = file.add(
      'IfcSurfaceOfLinearExtrusion',
      profile,
      null,
      file.addDirection([0, 0, 1]),
      1,
    );
    expectSolid(file.measureBrep(file.addFace(surface, ...rims), ...caps), 3 * Math.PI);
  });

  it('keeps a hole that lies across the seam', () => {
    const { file, rims, cylinder } = createColumn();
    const outline = file.add('IfcPcurve', cylinder, file.addCircle(1, [0, 1.5, 0]));
    const hole = file.addBound([file.addEdge(outline, [1, 0, 2.5]), false]);
    expectMeasure(file.measureBrep(file.addFace(cylinder, hole, ...rims)).area, 5 * Math.PI);
  });
});

describe('a face with a pole', () => {
  it.each([
    { isForward: true, volume: 4 * Math.PI * (5 - 2 / 3) },
    { isForward: false, volume: 64 * Math.PI * (5 - 8 / 3) },
  ])('is the spherical cap to the left of its rim: $isForward', ({ isForward, volume }) => {
    const file = new BrepFile();
    const rim = file.addRim(4, 3);
    const dome = file.addFace(
      file.addSurface('IfcSphericalSurface', 5),
      file.addBound([rim, isForward]),
    );
    expectSolid(file.measureBrep(dome, file.addCap([rim, !isForward])), volume);
  });

  it('is a whole sphere when bounded by a seam from pole to pole', () => {
    const file = new BrepFile();
    const seam = file.addEdge(file.addCircle(1, [0, 0, 0], [0, -1, 0]), [0, 0, -1], [0, 0, 1]);
    const face = file.addFace(
      file.addSurface('IfcSphericalSurface', 1),
      file.addBound([seam, true], [seam, false]),
    );
    expectSolid(file.measureBrep(face), (4 / 3) * Math.PI);
  });

  it('is a whole sphere when bounded by a vertex loop', () => {
    const file = new BrepFile();
    const loop = file.add('IfcVertexLoop', file.add('IfcVertexPoint', file.addPoint([0, 0, 1])));
    const face = file.addFace(
      file.addSurface('IfcSphericalSurface', 1),
      file.add('IfcFaceBound', loop, true),
    );
    expectSolid(file.measureBrep(face), (4 / 3) * Math.PI);
  });

  it.each([
    { name: 'at vertices', start: [1, 0, 0] },
    { name: 'between vertices', start: [0.6, 0, 0.8] },
  ])('is a half sphere when its rim passes both poles $name', ({ start }) => {
    const file = new BrepFile();
    const rim = file.addEdge(file.addCircle(1, [0, 0, 0], [0, 1, 0]), start);
    const half = file.addFace(
      file.addSurface('IfcSphericalSurface', 1),
      file.addBound([rim, true]),
    );
    const solid = file.measureBrep(half, file.addCap([rim, false]));
    expectSolid(solid, (2 / 3) * Math.PI);
    expect(solid.max[1]).toBeCloseTo(1);
  });

  it('is a cone when a revolved line has one rim', () => {
    const file = new BrepFile();
    const generator = file.addProfile('ArbitraryOpen', file.addLine([1, 0, 0], [-1, 0, 3]));
    const cone = file.add(
      'IfcSurfaceOfRevolution',
      generator,
      null,
      file.addAxis([0, 0, 0], [0, 0, 1]),
    );
    const rim = file.addRim(1, 0);
    expectSolid(
      file.measureBrep(file.addFace(cone, file.addBound([rim, true])), file.addCap([rim, false])),
      Math.PI,
    );
  });
});

describe('a toroidal face', () => {
  it.each([
    { isForward: true, degrees: 90 },
    { isForward: false, degrees: 270 },
  ])('is the $degrees° bend that its rims select', ({ isForward, degrees }) => {
    const file = new BrepFile({ isInDegrees: true });
    const inlet = file.addEdge(file.addCircle(1, [3, 0, 0], [0, 1, 0]), [4, 0, 0]);
    const outlet = file.addEdge(file.addCircle(1, [0, 3, 0], [1, 0, 0]), [0, 3.6, 0.8]);
    const uses = [inlet, outlet].map((edge): EdgeUse => [edge, isForward]);
    const bend = file.addFace(
      file.addSurface('IfcToroidalSurface', 3, 1),
      ...uses.map((use) => file.addBound(use)),
    );
    const caps = [inlet, outlet].map((edge) => file.addCap([edge, !isForward]));
    expectSolid(file.measureBrep(bend, ...caps), (3 * Math.PI ** 2 * degrees) / 180);
  });
});

describe('a face on a closed surface', () => {
  it('is the larger part of a sphere when that lies to the left of its rim', () => {
    const file = new BrepFile();
    const rim = file.addEdge(file.addCircle(4, [3, 0, 0], [1, 0, 0]), [3, 4, 0]);
    const globe = file.addFace(
      file.addSurface('IfcSphericalSurface', 5),
      file.addBound([rim, false]),
    );
    expectSolid(file.measureBrep(globe, file.addCap([rim, true])), 64 * Math.PI * (5 - 8 / 3));
  });
});

describe('a semicircular plate', () => {
  function measurePlate(file: BrepFile, arc: string): number {
    const diameter = file.addEdge(file.addLine([0, 0, 0], [1, 0, 0]), [-1, 0, 0], [1, 0, 0]);
    const bound = file.addBound([arc, true], [diameter, true]);
    return file.measureBrep(file.addFace(file.addSurface('IfcPlane'), bound)).area;
  }

  it('follows the parent of a subedge', () => {
    const file = new BrepFile();
    const ends = [1, -1].map((x) => file.add('IfcVertexPoint', file.addPoint([x, 0, 0])));
    const arc = file.add('IfcSubedge', ...ends, file.addRim(1, 0));
    expectMeasure(measurePlate(file, arc), Math.PI / 2);
  });

  it('takes its vertices from parameters on a curve and on a surface', () => {
    const file = new BrepFile();
    const circle = file.addCircle(1);
    const ends = [
      file.add('IfcPointOnSurface', file.addSurface('IfcPlane'), 1, 0),
      file.add('IfcPointOnCurve', circle, Math.PI),
    ].map((point) => file.add('IfcVertexPoint', point));
    expectMeasure(measurePlate(file, file.add('IfcEdgeCurve', ...ends, circle, true)), Math.PI / 2);
  });
});

it('keeps the other faces of a brep whose one surface is broken', () => {
  const file = new BrepFile();
  const rim = file.addRim(1, 0);
  const broken = file.addFace(
    file.addSurface('IfcCylindricalSurface', 0),
    file.addBound([rim, false]),
  );
  expectMeasure(file.measureBrep(broken, file.addCap([rim, true])).area, Math.PI);
});
