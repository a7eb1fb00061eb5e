import { isBounded } from '../../curves/math/parametricCurve';
import { getDirection, getUnitVector, subtractVectors } from '../../curves/math/vector';
import { crossVectors, type Vector3 } from '../../forms/vector';
import {
  getPeriod,
  getSurfacePoint,
  type ParametricSurface,
  type SurfaceAxis,
} from './parametricSurface';

const RELATIVE_DIFFERENCE_STEP = 1e-5;

function getDifferenceStep(axis: SurfaceAxis): number {
  return isBounded(axis) ? getPeriod(axis) * RELATIVE_DIFFERENCE_STEP : 1;
}

/** The unit normal at the position nearest to `point`. At a crease it bisects the two sides. */
export function getSurfaceNormal(surface: ParametricSurface, point: Vector3): Vector3 {
  const [u, v] = surface.findParameters(point);
  const centre = getSurfacePoint(surface, u, v);
  const getTangent = (uStep: number, vStep: number): Vector3 =>
    subtractVectors(
      getDirection(centre, getSurfacePoint(surface, u + uStep, v + vStep)),
      getDirection(centre, getSurfacePoint(surface, u - uStep, v - vStep)),
    );
  const [uStep, vStep] = surface.axes.map(getDifferenceStep);
  return getUnitVector(crossVectors(getTangent(uStep, 0), getTangent(0, vStep)));
}
