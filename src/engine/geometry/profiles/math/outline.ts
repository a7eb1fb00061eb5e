import { countArcSegments } from '../../curves/math/faceting';
import { createFilletedPolyline } from '../../curves/math/filletedPolyline';
import { FULL_TURN } from '../../curves/math/numeric';
import type { Profile, Ring } from '../../forms/profile';
import type { Vector3 } from '../../forms/vector';
import { createAreaProfile, createClosedRing, type Tolerances } from './rings';

export type Corner = [x: number, y: number, filletRadius?: number | null];

export function createOutlineRing(corners: Corner[], tolerances: Tolerances): Ring {
  if (corners.some((corner) => corner[2])) {
    const points = corners.map((corner): Vector3 => [corner[0], corner[1], 0]);
    const radii = corners.map((corner) => corner[2] ?? 0);
    return createClosedRing(
      createFilletedPolyline(points, radii, true, tolerances.chordTolerance),
      tolerances,
    );
  }
  const points: number[] = [];
  for (const corner of corners) points.push(corner[0], corner[1]);
  return { points, smoothFlags: corners.map(() => false) };
}

export function createOutlineProfile(corners: Corner[], tolerances: Tolerances): Profile {
  return createAreaProfile(createOutlineRing(corners, tolerances));
}

/** Completes the right half of an outline with its mirror image in the Y axis. */
export function addLeftHalf(rightHalf: Corner[]): Corner[] {
  return [...rightHalf, ...rightHalf.map(([x, y, radius]): Corner => [-x, y, radius]).reverse()];
}

/** Completes the lower half of an outline with its mirror image in the X axis. */
export function addUpperHalf(lowerHalf: Corner[]): Corner[] {
  return [...lowerHalf, ...lowerHalf.map(([x, y, radius]): Corner => [x, -y, radius]).reverse()];
}

export function createEllipseRing(xRadius: number, yRadius: number, tolerances: Tolerances): Ring {
  const count = countArcSegments(Math.max(xRadius, yRadius), FULL_TURN, tolerances.chordTolerance);
  const ring: Ring = { points: [], smoothFlags: [] };
  for (let index = 0; index < count; index++) {
    const angle = (FULL_TURN * index) / count;
    ring.points.push(xRadius * Math.cos(angle), yRadius * Math.sin(angle));
    ring.smoothFlags.push(true);
  }
  return ring;
}

/** A disk or an annulus. Both rings have the same facets, so a thin wall keeps its thickness. */
export function createDiskProfile(
  radius: number,
  innerRadius: number,
  tolerances: Tolerances,
): Profile {
  const outer = createEllipseRing(radius, radius, tolerances);
  if (!(innerRadius > 0 && innerRadius < radius)) return createAreaProfile(outer);
  const points = outer.points.map((coordinate) => (coordinate * innerRadius) / radius);
  return createAreaProfile(outer, [{ points, smoothFlags: outer.smoothFlags }]);
}
