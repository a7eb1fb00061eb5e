import { createDoubleArray } from '../../../doubleArray';
import { getSignedArea } from '../../../signedArea';
import { areCoincident } from '../../curves/math/faceting';
import { facetCurve, type ParametricCurve } from '../../curves/math/parametricCurve';
import { areTangent } from '../../curves/math/piecewiseCurve';
import { getDistance } from '../../curves/math/vector';
import type { Profile, Region, Ring } from '../../forms/profile';
import { IDENTITY, type Transform } from '../../forms/transform';
import type { Vector3 } from '../../forms/vector';

export const MIN_LOOP_VERTICES = 3;

export interface Tolerances {
  readonly chordTolerance: number;
  readonly pointTolerance: number;
}

export function listRingPoints(ring: Ring): Vector3[] {
  return ring.smoothFlags.map((_, index) => getRingPoint(ring, index));
}

function getRingPoint(ring: Ring, index: number): Vector3 {
  return [ring.points[2 * index], ring.points[2 * index + 1], 0];
}

export function listRings(profile: Profile): Ring[] {
  return profile.regions.flatMap((region) => [region.outer, ...region.holes]);
}

/** The facets of `curve` in the XY plane, without repeated vertices. */
export function createOpenRing(curve: ParametricCurve, tolerances: Tolerances): Ring {
  const ring: Ring = { points: createDoubleArray(), smoothFlags: [] };
  const vertices = facetCurve(curve);
  let previous: Vector3 | null = null;
  for (let index = 0; index < vertices.length; index++) {
    const { point, isSmooth } = vertices[index];
    if (previous && getDistance(previous, point) <= tolerances.pointTolerance) continue;
    ring.points.push(point[0], point[1]);
    ring.smoothFlags.push(isSmooth);
    previous = point;
  }
  return ring;
}

/** A curve whose ends do not meet is closed by a straight edge. */
export function createClosedRing(curve: ParametricCurve, tolerances: Tolerances): Ring {
  const ring = createOpenRing(curve, tolerances);
  const { points, smoothFlags } = ring;
  const lastIndex = smoothFlags.length - 1;
  if (
    lastIndex > 0 &&
    areCoincident(getRingPoint(ring, 0), getRingPoint(ring, lastIndex), tolerances.chordTolerance)
  ) {
    smoothFlags[0] = (smoothFlags[1] || smoothFlags[lastIndex - 1]) && areTangent(curve, curve);
    smoothFlags.pop();
    points.pop();
    points.pop();
  }
  return ring;
}

export function selectRingVertices(ring: Ring, indices: number[]): Ring {
  const points: number[] = [];
  for (const index of indices) points.push(ring.points[2 * index], ring.points[2 * index + 1]);
  return { points, smoothFlags: indices.map((index) => ring.smoothFlags[index]) };
}

/** The first vertex stays first, so that the two profiles of a taper still correspond. */
function orientRing(ring: Ring, isCounterClockwise: boolean): Ring {
  if (getSignedArea(ring.points) >= 0 === isCounterClockwise) return ring;
  const count = ring.smoothFlags.length;
  return selectRingVertices(
    ring,
    ring.smoothFlags.map((_, index) => (count - index) % count),
  );
}

function createRegion(outer: Ring, holes: Ring[]): Region {
  return { outer: orientRing(outer, true), holes: holes.map((hole) => orientRing(hole, false)) };
}

export function createAreaProfile(outer: Ring, holes: Ring[] = []): Profile {
  return { regions: [createRegion(outer, holes)], isOpen: false };
}

export function createOpenProfile(outline: Ring): Profile {
  return { regions: [{ outer: outline, holes: [] }], isOpen: true };
}

function transformRing(ring: Ring, m: Transform): Ring {
  const points: number[] = [];
  for (let offset = 0; offset < ring.points.length; offset += 2) {
    const x = ring.points[offset];
    const y = ring.points[offset + 1];
    points.push(m[0] * x + m[4] * y + m[12], m[1] * x + m[5] * y + m[13]);
  }
  return { ...ring, points };
}

/** Applies the XY part of `transform`. Rings keep their winding under a mirror. */
export function transformProfile(profile: Profile, transform: Transform): Profile {
  if (transform === IDENTITY) return profile;
  const regions = profile.regions.map((region) => {
    const outer = transformRing(region.outer, transform);
    const holes = region.holes.map((hole) => transformRing(hole, transform));
    return profile.isOpen ? { outer, holes } : createRegion(outer, holes);
  });
  return { regions, isOpen: profile.isOpen };
}
