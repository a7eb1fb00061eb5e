import { crossVectors, normalizeVector, type Vector3 } from '../../forms/vector';
import { ShapeError } from '../../shapeError';
import { areCoincident } from './faceting';
import { interpolateValue } from './numeric';
import type { CurveVertex, ParametricCurve } from './parametricCurve';
import { addScaled, getDotProduct, getDirection, getUnitVector, subtractVectors } from './vector';

/** Bounds the length of the mitre at a hairpin corner. */
const MAX_MITRE_STRETCH = 4;
/** An end's tangent is taken this fraction of a chord inside, in case the end is at a corner. */
const END_INSET = 1e-7;

/** A vertex of a faceted curve with the plane of its cross-section. */
export interface Station extends CurveVertex {
  /** The unit normal of the plane. At a corner it bisects the two directions. */
  tangent: Vector3;
  /** At a corner, a section is `stretch` times as wide along the unit vector `direction`. */
  mitre: { direction: Vector3; stretch: number } | null;
}

function createCorner(vertex: CurveVertex, incoming: Vector3, outgoing: Vector3): Station {
  const tangent = normalizeVector(addScaled(incoming, outgoing, 1)) ?? incoming;
  const direction = normalizeVector(subtractVectors(outgoing, incoming));
  const stretch = Math.min(1 / getDotProduct(tangent, incoming), MAX_MITRE_STRETCH);
  return { ...vertex, tangent, mitre: direction && { direction, stretch } };
}

function removeRepeatedVertices(vertices: CurveVertex[], chordError: number): CurveVertex[] {
  const distinct = [vertices[0]];
  for (const vertex of vertices) {
    if (!areCoincident(vertex.point, distinct[distinct.length - 1].point, chordError))
      distinct.push(vertex);
  }
  return distinct;
}

/** Two or more stations from `start` to `end`. The ends of a closed curve share one plane. */
export function listStations(
  curve: ParametricCurve,
  start: number,
  end: number,
  chordError: number,
): Station[] {
  const vertices = removeRepeatedVertices(curve.facet(start, end), chordError);
  const lastIndex = vertices.length - 1;
  if (lastIndex === 0) throw new ShapeError('The path of this shape has no length.');
  const chords = vertices
    .slice(1)
    .map((vertex, index) => getDirection(vertices[index].point, vertex.point));
  const stations = vertices.map((vertex, index): Station => {
    const isEnd = index === 0 || index === lastIndex;
    if (!isEnd && !vertex.isSmooth) return createCorner(vertex, chords[index - 1], chords[index]);
    const neighbour = vertices[index === 0 ? 1 : index - 1];
    const derivative = curve.getDerivative(
      interpolateValue(vertex.parameter, neighbour.parameter, END_INSET),
    );
    return {
      ...vertex,
      tangent: normalizeVector(derivative) ?? chords[Math.max(index - 1, 0)],
      mitre: null,
    };
  });
  const first = stations[0];
  const last = stations[lastIndex];
  if (areCoincident(first.point, last.point, chordError)) {
    stations[0] = createCorner(first, last.tangent, first.tangent);
    stations[lastIndex] = { ...stations[0], parameter: last.parameter };
  }
  return stations;
}

/** Stretches `vector`, which lies in the station's plane, across the station's mitre. */
export function applyMitre(station: Station, vector: Vector3): Vector3 {
  const { mitre } = station;
  return mitre
    ? addScaled(
        vector,
        mitre.direction,
        getDotProduct(vector, mitre.direction) * (mitre.stretch - 1),
      )
    : vector;
}

/** The point at `distance` along `normal` × tangent, with corners mitred. */
export function offsetStation(station: Station, normal: Vector3, distance: number): Vector3 {
  const side = getUnitVector(crossVectors(normal, station.tangent));
  return addScaled(station.point, applyMitre(station, side), distance);
}
