import type { Mesh } from '../forms/mesh';
import { SHAPE_PROBLEMS, ShapeError } from '../shapeError';

/** Returns `mesh`, or throws when one of its coordinates is NaN or infinite. */
export function requireFinitePositions(mesh: Mesh): Mesh {
  const { positions } = mesh;
  if (positions.includes(NaN) || positions.includes(Infinity) || positions.includes(-Infinity)) {
    throw new ShapeError(SHAPE_PROBLEMS.notANumber);
  }
  return mesh;
}
