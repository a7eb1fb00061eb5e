import { measureBounds } from '../forms/bounds';
import { createScaling, multiplyTransforms } from '../forms/transform';
import { memoizeByContext, type GeometryContext } from '../geometryContext';
import { SPACE_COLOR } from '../colors/classColors';
import { getProductColor } from '../colors/productColors';
import { resolveObjectPlacement } from '../placement/objectPlacement';
import { getShapeProblem, SHAPE_PROBLEMS } from '../shapeError';
import { cutOpenings, type OpeningPart } from './cutOpenings';
import type { ProductBody, ProductPlan } from './productPlans';
import { listPlacedParts, placeShape, type PlacedShape } from './shape';

interface BuiltProduct {
  /** In world coordinates and metres, with openings cut and a colour for every part. */
  shapes: PlacedShape[];
  problem: string | null;
}

const getUnitScaling = memoizeByContext(({ metresPerUnit }) =>
  createScaling(metresPerUnit, metresPerUnit, metresPerUnit),
);

export function buildProduct(plan: ProductPlan, context: GeometryContext): BuiltProduct {
  const built: BuiltProduct = { shapes: placeBody(plan, context), problem: null };
  if (plan.openings.length > 0) applyOpenings(built, plan.openings, context);

  const isSpace = plan.product.isA('IfcSpace') || plan.product.isA('IfcSpatialZone');
  for (let index = 0; index < built.shapes.length; index++) {
    const placed = built.shapes[index];
    const { parts, problem } = placed.shape;
    placed.transform = multiplyTransforms(getUnitScaling(context), placed.transform);
    built.problem ??= problem;
    if (isSpace) {
      // A space is air: in an exporter's opaque colour it would hide all that stands in it.
      placed.shape = { parts: parts.map((part) => ({ ...part, color: SPACE_COLOR })), problem };
      placed.useCount = 1;
    } else if (parts.some((part) => part.color === undefined)) {
      placed.color ??= getProductColor(plan.product, context);
    } else {
      placed.color = undefined;
    }
  }
  return built;
}

function placeBody({ product, uses }: ProductBody, context: GeometryContext): PlacedShape[] {
  const placement = resolveObjectPlacement(product.getRecord('ObjectPlacement'), context);
  return uses.map((use) => placeShape(use, placement, context));
}

/** An opening that cannot be built leaves its host uncut, not undrawn. */
function applyOpenings(
  built: BuiltProduct,
  openings: ProductBody[],
  context: GeometryContext,
): void {
  const openingParts: OpeningPart[] = [];
  let problem: string | null = null;
  for (const opening of openings) {
    try {
      for (const placed of placeBody(opening, context)) {
        problem ??= placed.shape.problem;
        for (const part of listPlacedParts(placed)) {
          openingParts.push({
            part,
            bounds: measureBounds(part.geometry.mesh.positions, part.transform),
          });
        }
      }
    } catch (error) {
      problem = getShapeProblem(error);
    }
  }
  built.shapes = built.shapes.map((placed) => cutOpenings(placed, openingParts, context));
  built.problem = problem && SHAPE_PROBLEMS.unbuiltCutter(problem);
}
