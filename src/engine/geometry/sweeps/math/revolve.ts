import { countArcSegments } from '../../curves/math/faceting';
import { FULL_TURN, divideInterval } from '../../curves/math/numeric';
import { Y_AXIS, getLength, rotateVector } from '../../curves/math/vector';
import type { Mesh } from '../../forms/mesh';
import type { Profile } from '../../forms/profile';
import { createTransform, type Transform } from '../../forms/transform';
import { X_AXIS, Z_AXIS } from '../../forms/vector';
import { listRingPoints, listRings, type Tolerances } from '../../profiles/math/rings';
import {
  findLongestRadial,
  rotatePoint,
  type RotationAxis,
} from '../../surfaces/math/revolutionSurface';
import { buildLoft } from './loft';
import { createProfileBlend } from './profileBlend';

function createRotation(axis: RotationAxis, angle: number): Transform {
  const [x, y, z] = [X_AXIS, Y_AXIS, Z_AXIS].map((vector) =>
    rotateVector(vector, axis.direction, angle),
  );
  return createTransform(x, y, z, rotatePoint([0, 0, 0], axis, angle));
}

/** Turns a profile in the XY plane by `angle` radians, while it changes from `start` to `end`. */
export function revolveProfile(
  start: Profile,
  end: Profile,
  axis: RotationAxis,
  angle: number,
  tolerances: Tolerances,
): Mesh {
  const points = [...listRings(start), ...listRings(end)].flatMap(listRingPoints);
  const count = countArcSegments(
    getLength(findLongestRadial(points, axis)),
    angle,
    tolerances.chordTolerance,
  );
  const getProfile = createProfileBlend(start, end);
  const sections = divideInterval(0, 1, count).map((fraction) => ({
    profile: getProfile(fraction),
    frame: createRotation(axis, (angle * fraction) % FULL_TURN),
  }));
  const mesh = buildLoft([sections], tolerances);
  mesh.isSmooth = true;
  return mesh;
}
