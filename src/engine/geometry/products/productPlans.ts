import { MAX_NESTING_DEPTH } from '../../limits';
import { isElementClass, isSpatialClass } from '../../model/elements';
import { mapFirstTarget, RELATIONSHIPS } from '../../model/relationships';
import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { listBodyItemIds } from './bodyItems';
import { ShapeGraph, type ShapeUse } from './shapeGraph';

export interface ProductBody {
  product: IfcRecord;
  uses: ShapeUse[];
}

export interface ProductPlan extends ProductBody {
  openings: ProductBody[];
}

/** Every element and spatial element that has something to draw, in file order. */
export function listProductPlans(model: IfcModel): ProductPlan[] {
  const drawnClasses = new Set(
    model
      .listClassCounts()
      .map(({ ifcClass }) => ifcClass)
      .filter((ifcClass) => isElementClass(ifcClass) || isSpatialClass(ifcClass)),
  );
  const graph = new ShapeGraph(model);
  const listOpenings = createOpeningResolver(model, graph);

  const plans: ProductPlan[] = [];
  for (const product of model.listRecords('IfcProduct')) {
    if (!drawnClasses.has(product.ifcClass)) continue;
    const uses = graph.addUses(listBodyItemIds(product));
    if (uses.length === 0) continue;
    plans.push({ product, uses, openings: listOpenings(product.id) });
  }
  return plans;
}

function groupOpeningsByHost(model: IfcModel, graph: ShapeGraph): Map<number, ProductBody[]> {
  const openingsByHost = new Map<number, ProductBody[]>();
  for (const relation of model.listRecords('IfcRelVoidsElement')) {
    const hostId = relation.getReferenceId('RelatingBuildingElement');
    const product = relation.getRecord('RelatedOpeningElement');
    if (hostId === null || !product) continue;
    const openings = openingsByHost.get(hostId) ?? [];
    openings.push({ product, uses: graph.addUses(listBodyItemIds(product)) });
    openingsByHost.set(hostId, openings);
  }
  return openingsByHost;
}

function mapPartsToWholes(model: IfcModel): Map<number, number> {
  const wholesByPart = new Map<number, number>();
  for (const relation of model.listRecords('IfcRelAggregates')) {
    const whole = relation.getRecord('RelatingObject');
    if (!whole?.isA('IfcElement')) continue;
    for (const partId of relation.getReferenceIds('RelatedObjects'))
      wholesByPart.set(partId, whole.id);
  }
  return wholesByPart;
}

/** Creates a function that lists the openings of a product and of the elements that aggregate it. */
function createOpeningResolver(
  model: IfcModel,
  graph: ShapeGraph,
): (productId: number) => ProductBody[] {
  const openingsByHost = groupOpeningsByHost(model, graph);
  if (openingsByHost.size === 0) return () => [];
  const wholesByPart = mapPartsToWholes(model);
  const filledOpeningIds =
    wholesByPart.size > 0 ? mapFirstTarget(model, RELATIONSHIPS.filling) : null;

  return (productId) => {
    let openings = openingsByHost.get(productId) ?? [];
    const visitedIds = [productId];
    let wholeId = wholesByPart.get(productId);
    while (wholeId !== undefined && !visitedIds.includes(wholeId)) {
      if (visitedIds.push(wholeId) > MAX_NESTING_DEPTH) break;
      openings = openings.concat(openingsByHost.get(wholeId) ?? []);
      wholeId = wholesByPart.get(wholeId);
    }
    // A skylight can be a part of the roof whose opening it fills.
    return openings.filter((opening) => opening.product.id !== filledOpeningIds?.get(productId));
  };
}
