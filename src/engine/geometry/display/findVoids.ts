import type { Bounds } from '../../mesh/meshChunk';
import { getDirection, getDotProduct, interpolatePoints } from '../curves/math/vector';
import { createEmptyBounds } from '../forms/bounds';
import type { Mesh } from '../forms/mesh';
import { crossVectors, getVertex, type Vector3 } from '../forms/vector';
import { measureFaces } from './measureFaces';
import type { Surface } from './surfaces';
import { triangulateFaces } from './triangulateFaces';

type Triangle = [Vector3, Vector3, Vector3];

/** Keeps the test of two shells linear in their triangle counts. */
const MAX_SAMPLE_COUNT = 32;

/**
 * Returns those of `shells` that lie inside one that faces the other way. Each of `shells` is closed,
 * and all of its faces have its prevailing winding.
 */
export function findVoids(
  mesh: Mesh,
  shells: readonly Surface[],
  cornerFaces: Int32Array,
  pointTolerance: number,
): Set<Surface> {
  if (shells.every(({ isInward }) => isInward === shells[0].isInward)) return new Set();
  const bounds = shells.map((shell) => measureShellBounds(mesh, shell));
  let trianglesByFace: Triangle[][] | undefined;

  function listTriangles({ faces }: Surface): Triangle[] {
    const triangles = (trianglesByFace ??= groupTriangles(mesh, cornerFaces, pointTolerance));
    return faces.flatMap((face) => triangles[face]);
  }

  function isVoid(inner: Surface, innerIndex: number): boolean {
    return shells.some(
      (outer, outerIndex) =>
        outer.isInward !== inner.isInward &&
        enclosesBounds(bounds[outerIndex], bounds[innerIndex]) &&
        enclosesTriangles(listTriangles(outer), listTriangles(inner)),
    );
  }

  return new Set(shells.filter(isVoid));
}

function measureShellBounds(mesh: Mesh, { faces }: Surface): Bounds {
  const { positions, corners, loopStarts, faceStarts } = mesh;
  const { min, max } = createEmptyBounds();
  for (const face of faces) {
    const end = loopStarts[faceStarts[face + 1]];
    for (let corner = loopStarts[faceStarts[face]]; corner < end; corner++) {
      for (let axis = 0; axis < 3; axis++) {
        const value = positions[corners[corner] * 3 + axis];
        if (value < min[axis]) min[axis] = value;
        if (value > max[axis]) max[axis] = value;
      }
    }
  }
  return { min, max };
}

/** By face index. */
function groupTriangles(mesh: Mesh, cornerFaces: Int32Array, pointTolerance: number): Triangle[][] {
  const corners = triangulateFaces(mesh, measureFaces(mesh, pointTolerance).faceNormals);
  const getPoint = (index: number): Vector3 =>
    getVertex(mesh.positions, mesh.corners[corners[index]]);
  const groups = Array.from({ length: mesh.faceCount }, (): Triangle[] => []);
  for (let index = 0; index < corners.length; index += 3) {
    const triangle: Triangle = [getPoint(index), getPoint(index + 1), getPoint(index + 2)];
    groups[cornerFaces[corners[index]]].push(triangle);
  }
  return groups;
}

function enclosesBounds(outer: Bounds, inner: Bounds): boolean {
  return outer.min.every((min, axis) => min < inner.min[axis] && inner.max[axis] < outer.max[axis]);
}

/** Samples centroids, since all vertices of a pane can lie inside the frame that holds it. */
function enclosesTriangles(outer: readonly Triangle[], inner: readonly Triangle[]): boolean {
  const stride = Math.ceil(inner.length / MAX_SAMPLE_COUNT);
  return inner
    .filter((_, index) => index % stride === 0)
    .every((triangle) => enclosesPoint(outer, getCentroid(triangle)));
}

function getCentroid([a, b, c]: Triangle): Vector3 {
  return interpolatePoints(interpolatePoints(a, b, 1 / 2), c, 1 / 3);
}

/** The solid angle of a closed shell is ±4π from inside, and 0 from outside. */
function enclosesPoint(triangles: readonly Triangle[], point: Vector3): boolean {
  let solidAngle = 0;
  for (const triangle of triangles) solidAngle += measureSolidAngle(triangle, point);
  return Math.abs(solidAngle) > 2 * Math.PI;
}

/** The formula of Van Oosterom and Strackee. The sign follows the winding. */
function measureSolidAngle(triangle: Triangle, point: Vector3): number {
  const [a, b, c] = triangle.map((vertex) => getDirection(point, vertex));
  const denominator = 1 + getDotProduct(a, b) + getDotProduct(b, c) + getDotProduct(c, a);
  return 2 * Math.atan2(getDotProduct(a, crossVectors(b, c)), denominator);
}
