import { subtractCutters } from '../booleans/subtractCutters';
import { SharedMesh, type PlacedMesh } from '../display/sharedMesh';
import type { Mesh } from '../forms/mesh';
import { createTranslation, getColumn, type Transform } from '../forms/transform';
import type { Vector3 } from '../forms/vector';
import { memoizeByContext, type GeometryContext } from '../geometryContext';

const MAX_CACHED_CUT_COUNT = 500;
const TRANSLATION_OFFSET = 12;
/** An axis multiplies a mesh's coordinates, so it must agree more closely than a position. */
const AXIS_TOLERANCE = 1e-10;
/** In point tolerances: coarse, so that rounding seldom gives two equal cuts different keys. */
const KEY_CELL_SIZE = 137;

interface Cut {
  /** The host, then its openings, with the host's origin at zero. */
  operands: PlacedMesh[];
  result: SharedMesh;
}

const getCutsByKey = memoizeByContext(() => new Map<number, Cut>());

/** A wall that repeats with the same openings, as on each storey, is cut once. */
export function subtractOpenings(
  host: PlacedMesh,
  openings: PlacedMesh[],
  context: GeometryContext,
): PlacedMesh {
  const origin = getColumn(host.transform, 3);
  const operands = [host].concat(openings).map((operand) => subtractOrigin(operand, origin));
  const cutsByKey = getCutsByKey(context);
  const key = computeKey(operands, context.pointTolerance * KEY_CELL_SIZE);
  let cut = cutsByKey.get(key);
  if (!cut || !areSameOperands(cut.operands, operands, context.pointTolerance)) {
    const cutters = operands
      .slice(1)
      .map((opening) => ({ plane: null, solid: placeMesh(opening) }));
    const result = new SharedMesh(subtractCutters(placeMesh(operands[0]), cutters, context));
    cut = { operands, result };
    if (cutsByKey.size === MAX_CACHED_CUT_COUNT) cutsByKey.clear();
    cutsByKey.set(key, cut);
  }
  return { geometry: cut.result, transform: createTranslation(origin) };
}

function subtractOrigin(operand: PlacedMesh, origin: Vector3): PlacedMesh {
  const transform = operand.transform.slice();
  for (let axis = 0; axis < 3; axis++) transform[TRANSLATION_OFFSET + axis] -= origin[axis];
  return { geometry: operand.geometry, transform };
}

function placeMesh({ geometry, transform }: PlacedMesh): Mesh {
  return geometry.mesh.clone().applyTransform(transform);
}

/** A checksum of the transforms of the host and of its last opening. */
function computeKey(operands: PlacedMesh[], cellSize: number): number {
  const first = operands[0].transform;
  const last = operands[operands.length - 1].transform;
  let sum = operands.length;
  for (let index = 0; index < first.length; index++)
    sum += (first[index] + 3 * last[index]) / (index + 1);
  return Math.round(sum / cellSize);
}

function areSameOperands(a: PlacedMesh[], b: PlacedMesh[], pointTolerance: number): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ geometry, transform }, index) =>
        geometry === b[index].geometry &&
        areSameTransforms(transform, b[index].transform, pointTolerance),
    )
  );
}

function areSameTransforms(a: Transform, b: Transform, pointTolerance: number): boolean {
  for (let index = 0; index < a.length; index++) {
    if (a[index] === b[index]) continue;
    const tolerance =
      index < TRANSLATION_OFFSET ? AXIS_TOLERANCE * (1 + Math.abs(a[index])) : pointTolerance;
    if (!(Math.abs(a[index] - b[index]) <= tolerance)) return false;
  }
  return true;
}
