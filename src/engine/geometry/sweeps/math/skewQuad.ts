import { interpolatePoints } from '../../curves/math/vector';
import type { Mesh } from '../../forms/mesh';
import { getVertex, type Vector3 } from '../../forms/vector';
import type { Tolerances } from '../../profiles/math/rings';
import { measureTwist } from '../../surfaces/math/twist';

export function addPoint(mesh: Mesh, point: Vector3): number {
  return mesh.addVertex(point[0], point[1], point[2]);
}

/**
 * Adds a quadrilateral that may not be planar. A visibly twisted one is split about its centre,
 * which encloses the same volume as the ruled surface does.
 */
export function addSkewQuad(mesh: Mesh, [a, b, c, d]: number[], tolerances: Tolerances): void {
  const pointA = getVertex(mesh.positions, a);
  const pointB = getVertex(mesh.positions, b);
  const pointC = getVertex(mesh.positions, c);
  const pointD = getVertex(mesh.positions, d);
  const twist = measureTwist(pointA, pointB, pointC, pointD);
  if (twist <= tolerances.pointTolerance) {
    mesh.addQuad(a, b, c, d);
  } else if (twist <= tolerances.chordTolerance) {
    mesh.addTriangle(a, b, c);
    mesh.addTriangle(a, c, d);
  } else {
    const centrePoint = interpolatePoints(
      interpolatePoints(pointA, pointC, 0.5),
      interpolatePoints(pointB, pointD, 0.5),
      0.5,
    );
    const centre = addPoint(mesh, centrePoint);
    mesh.addTriangle(a, b, centre);
    mesh.addTriangle(b, c, centre);
    mesh.addTriangle(c, d, centre);
    mesh.addTriangle(d, a, centre);
    mesh.isSmooth = true;
  }
}
