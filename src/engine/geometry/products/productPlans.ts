import { MAX_NESTING_DEPTH } from '../../limits';
import { isElementClass, isSpatialClass } from '../../model/elements';
import type { IfcModel } from '../../step/ifcModel';
import type { IfcRecord } from '../../step/ifcRecord';
import { listBodyItemIds } from './bodyItems';
import { ShapeGraph, type ShapeUse } from './shapeGraph';

export interface ProductBody {
  product: IfcRecord;
  uses: ShapeUse[];
}

export interface ProductPlan extends ProductBody {
  /** Its own openings, and those of the elements that aggregate it. */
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
  const openingsByHost = groupOpeningsByHost(model, graph);
  const wholesByPart = openingsByHost.size > 0 ? mapPartsToWholes(model) : null;

  const plans: ProductPlan[] = [];
  for (const product of model.listRecords('IfcProduct')) {
    if (!drawnClasses.has(product.ifcClass)) continue;
    const uses = graph.addUses(listBodyItemIds(product));
    if (uses.length === 0) continue;
    const openings = wholesByPart ? listOpenings(product.id, openingsByHost, wholesByPart) : [];
    plans.push({ product, uses, openings });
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

function listOpenings(
  productId: number,
  openingsByHost: Map<number, ProductBody[]>,
  wholesByPart: Map<number, number>,
): ProductBody[] {
  let openings = openingsByHost.get(productId) ?? [];
  const visitedIds = [productId];
  let wholeId = wholesByPart.get(productId);
  while (wholeId !== undefined && !visitedIds.includes(wholeId)) {
    if (visitedIds.push(wholeId) > MAX_NESTING_DEPTH) break;
    openings = openings.concat(openingsByHost.get(wholeId) ?? []);
    wholeId = wholesByPart.get(wholeId);
  }
  return openings;
}
