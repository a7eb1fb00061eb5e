import { areCoincident } from '../../curves/math/faceting';
import { getFraction, interpolateValue } from '../../curves/math/numeric';
import type { ParametricCurve } from '../../curves/math/parametricCurve';
import { applyMitre, listStations, type Station } from '../../curves/math/stations';
import {
  addScaled,
  getDotProduct,
  getDirection,
  getDistance,
  getSignedAngle,
  rotateVector,
} from '../../curves/math/vector';
import type { Mesh } from '../../forms/mesh';
import type { Profile } from '../../forms/profile';
import {
  IDENTITY,
  createTransform,
  getColumn,
  invertTransform,
  multiplyTransforms,
  type Transform,
} from '../../forms/transform';
import { Z_AXIS, deriveXAxis, normalizeVector, type Vector3 } from '../../forms/vector';
import { createFrame } from '../../placement/axisPlacement';
import type { Tolerances } from '../../profiles/math/rings';
import { buildLoft, type Section } from './loft';
import { createProfileBlend } from './profileBlend';

/** Gives, for each station, the direction that the profile's X axis follows. */
type SweepOrientation = (stations: Station[]) => Vector3[];

/** A section at a known parameter of the directrix. */
export interface KeySection extends Section {
  parameter: number;
}

/** Applies the smallest rotation between two unit vectors to `vector`, perpendicular to `from`. */
function transportVector(vector: Vector3, from: Vector3, to: Vector3): Vector3 {
  const bisector = normalizeVector(addScaled(from, to, 1));
  return bisector ? addScaled(vector, bisector, -2 * getDotProduct(vector, bisector)) : vector;
}

/** A rotation-minimising orientation. On a closed path, the leftover twist is spread evenly. */
export function orientWithoutTwist(stations: Station[]): Vector3[] {
  const xAxes = [deriveXAxis(stations[0].tangent, null)];
  for (let index = 1; index < stations.length; index++) {
    const previous = stations[index - 1];
    const { point, tangent } = stations[index];
    const chord = getDirection(previous.point, point);
    xAxes.push(
      transportVector(transportVector(xAxes[index - 1], previous.tangent, chord), chord, tangent),
    );
  }
  const lastIndex = stations.length - 1;
  if (getDistance(stations[0].point, stations[lastIndex].point) > 0) return xAxes;
  const twist = getSignedAngle(xAxes[lastIndex], xAxes[0], stations[0].tangent);
  return xAxes.map((xAxis, index) =>
    rotateVector(xAxis, stations[index].tangent, (twist * index) / lastIndex),
  );
}

function listStationFrames(stations: Station[], orient: SweepOrientation): Transform[] {
  return orient(stations).map((xAxis, index) =>
    createFrame(stations[index].point, stations[index].tangent, xAxis),
  );
}

function mitreFrame(frame: Transform, station: Station): Transform {
  const xAxis = applyMitre(station, getColumn(frame, 0));
  return createTransform(
    xAxis,
    applyMitre(station, getColumn(frame, 1)),
    station.tangent,
    station.point,
  );
}

export function sweepProfile(
  profile: Profile,
  stations: Station[],
  orient: SweepOrientation,
  tolerances: Tolerances,
): Mesh {
  const sections = listStationFrames(stations, orient).map((frame, index) => ({
    profile,
    frame: mitreFrame(frame, stations[index]),
  }));
  const mesh = buildLoft([sections], tolerances);
  mesh.isSmooth ||= stations.some((station) => station.isSmooth);
  return mesh;
}

function toLocalFrame(parent: Transform, frame: Transform): Transform {
  return multiplyTransforms(invertTransform(parent) ?? IDENTITY, frame);
}

function interpolateFrames(start: Transform, end: Transform, fraction: number): Transform {
  const blend = start.map((value, index) => interpolateValue(value, end[index], fraction));
  return createFrame(
    getColumn(blend, 3),
    normalizeVector(getColumn(blend, 2)) ?? Z_AXIS,
    getColumn(blend, 0),
  );
}

/** Profile, offset and rotation change linearly, relative to the directrix. */
function interpolateSections(
  start: Section,
  end: Section,
  stations: Station[],
  orient: SweepOrientation,
): Section[] {
  const frames = listStationFrames(stations, orient);
  const lastIndex = stations.length - 1;
  const startOffset = toLocalFrame(frames[0], start.frame);
  const endOffset = toLocalFrame(frames[lastIndex], end.frame);
  const getProfile = createProfileBlend(start.profile, end.profile);
  return stations.map((station, index) => {
    const fraction = getFraction(
      station.parameter,
      stations[0].parameter,
      stations[lastIndex].parameter,
    );
    const profile = getProfile(fraction);
    if (index === 0 || index === lastIndex)
      return { profile, frame: (index === 0 ? start : end).frame };
    const offset = interpolateFrames(startOffset, endOffset, fraction);
    return { profile, frame: multiplyTransforms(mitreFrame(frames[index], station), offset) };
  });
}

/** Joins two or more sections along `directrix`; directly where it does not advance. */
export function sweepSections(
  directrix: ParametricCurve,
  sections: KeySection[],
  orient: SweepOrientation,
  tolerances: Tolerances,
): Mesh {
  const { chordTolerance } = tolerances;
  let isCurved = false;
  const spans = sections.slice(1).map((end, index) => {
    const start = sections[index];
    const middle = directrix.getPoint((start.parameter + end.parameter) / 2);
    if (
      end.parameter < start.parameter ||
      areCoincident(directrix.getPoint(start.parameter), middle, chordTolerance)
    ) {
      return matchSections(start, end);
    }
    const stations = listStations(directrix, start.parameter, end.parameter, chordTolerance);
    isCurved ||= stations.some((station) => station.isSmooth);
    return interpolateSections(start, end, stations, orient);
  });
  const mesh = buildLoft(spans, tolerances);
  mesh.isSmooth ||= isCurved;
  return mesh;
}

/** Both sections with equal vertex counts, ready to be joined by straight lines. */
export function matchSections(start: Section, end: Section): Section[] {
  const getProfile = createProfileBlend(start.profile, end.profile);
  return [
    { profile: getProfile(0), frame: start.frame },
    { profile: getProfile(1), frame: end.frame },
  ];
}
