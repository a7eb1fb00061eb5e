import { MAX_BOOLEAN_CHAIN_LENGTH } from '../../limits';
import type { Bounds } from '../../mesh/meshChunk';
import type { IfcRecord } from '../../step/ifcRecord';
import { requireRecord } from '../attributes';
import { intersectWithCutter, uniteSolids } from '../booleans/combineSolids';
import { subtractCutters, type Cutter } from '../booleans/subtractCutters';
import { measureBounds } from '../forms/bounds';
import type { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { getShapeProblem, SHAPE_PROBLEMS, ShapeError } from '../shapeError';
import { buildItem } from './buildItem';
import { buildHalfSpaceCutter } from './halfSpaceSolid';

export function buildCsgSolid(solid: IfcRecord, context: GeometryContext): Mesh {
  return buildItem(requireRecord(solid, 'TreeRootExpression'), context);
}

/** Walks the chain of first operands in a loop, and makes each run of cuts in one pass. */
export function buildBooleanResult(result: IfcRecord, context: GeometryContext): Mesh {
  const steps: IfcRecord[] = [];
  let base = result;
  for (; base.isA('IfcBooleanResult'); base = requireRecord(base, 'FirstOperand')) {
    if (steps.push(base) > MAX_BOOLEAN_CHAIN_LENGTH)
      throw new ShapeError(SHAPE_PROBLEMS.tooManyCuts);
  }

  let mesh = buildItem(base, context);
  let differences: IfcRecord[] = [];
  for (const step of steps.reverse()) {
    const operator = step.getEnum('Operator');
    if (operator !== 'UNION' && operator !== 'INTERSECTION') {
      differences.push(step);
      continue;
    }
    mesh = applyDifferences(mesh, differences, context);
    differences = [];
    mesh =
      operator === 'UNION'
        ? uniteSolids(mesh, buildItem(requireRecord(step, 'SecondOperand'), context), context)
        : intersectWithCutter(
            mesh,
            buildCutter(step, measureBounds(mesh.positions), context),
            context,
          );
  }
  return applyDifferences(mesh, differences, context);
}

/** A cutter that cannot be built leaves its host uncut, not undrawn. */
function applyDifferences(host: Mesh, steps: IfcRecord[], context: GeometryContext): Mesh {
  if (steps.length === 0 || host.faceCount === 0) return host;
  const hostBounds = measureBounds(host.positions);
  const cutters: Cutter[] = [];
  for (const step of steps) {
    try {
      cutters.push(buildCutter(step, hostBounds, context));
    } catch (error) {
      host.problem = SHAPE_PROBLEMS.unbuiltCutter(getShapeProblem(error));
    }
  }
  return subtractCutters(host, cutters, context);
}

function buildCutter(step: IfcRecord, hostBounds: Bounds, context: GeometryContext): Cutter {
  const operand = requireRecord(step, 'SecondOperand');
  return operand.isA('IfcHalfSpaceSolid')
    ? buildHalfSpaceCutter(operand, hostBounds, context)
    : { plane: null, solid: buildItem(operand, context) };
}
