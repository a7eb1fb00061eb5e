import { interpolateValue } from '../../curves/math/numeric';
import type { Profile, Ring } from '../../forms/profile';
import { ShapeError } from '../../shapeError';
import { matchRings } from './ringMatching';

function interpolateRings([start, end]: [Ring, Ring], fraction: number): Ring {
  return {
    points: start.points.map((coordinate, offset) =>
      interpolateValue(coordinate, end.points[offset], fraction),
    ),
    smoothFlags: (fraction < 0.5 ? start : end).smoothFlags,
  };
}

/** The linear change from `start` (fraction 0) to `end` (fraction 1), with constant vertex counts. */
export function createProfileBlend(start: Profile, end: Profile): (fraction: number) => Profile {
  if (start === end) return () => start;
  const hasSameTopology =
    start.regions.length === end.regions.length &&
    start.regions.every((region, index) => region.holes.length === end.regions[index].holes.length);
  if (!hasSameTopology) {
    throw new ShapeError(
      'The cross-sections of this shape have different numbers of parts or holes.',
    );
  }
  const matches = start.regions.map((region, regionIndex) => {
    const endRegion = end.regions[regionIndex];
    return {
      outer: matchRings(region.outer, endRegion.outer, start.isOpen),
      holes: region.holes.map((hole, index) => matchRings(hole, endRegion.holes[index], false)),
    };
  });
  return (fraction) => ({
    regions: matches.map((match) => ({
      outer: interpolateRings(match.outer, fraction),
      holes: match.holes.map((pair) => interpolateRings(pair, fraction)),
    })),
    isOpen: start.isOpen,
  });
}
