import type { IfcModel } from '../../step/ifcModel';
import type { JobContext } from '../../worker/jobContext';
import { createClassificationResolver } from '../classifications';
import { memoize } from '../memoize';
import { readPredefinedType } from '../predefinedType';
import type { ElementQuantities } from '../quantities';
import type { ResolvedModel } from '../resolveModel';
import type { EntityNode } from '../structure/entityTree';
import { createEntityRow, type EntityType } from './entityRow';
import { PropertyRowWriter } from './propertyRowWriter';
import { createQuantityRow } from './quantityRow';
import { RowBuffer } from './rowBuffer';

function readEntityType(model: IfcModel, id: number): EntityType | null {
  const record = model.getRecord(id);
  return (
    record && { id, name: record.getString('Name'), predefinedType: readPredefinedType(record) }
  );
}

/** Sends every row of the parsed tables. `onProgress` receives the fraction of entities done. */
export async function sendModelRows(
  resolvedModel: ResolvedModel,
  elevationsByStorey: Map<number, number>,
  context: JobContext,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { model, nodes, typeIds, setResolver } = resolvedModel;
  const getType = memoize((typeId: number) => readEntityType(model, typeId));
  const resolveClassifications = createClassificationResolver(model);
  const buffer = new RowBuffer(context);
  const propertyWriter = new PropertyRowWriter(buffer);
  const quantitiesByNode = new Map<EntityNode, ElementQuantities>();

  function writeEntity(node: EntityNode, nodeIndex: number): void {
    const { id } = node.record;
    const typeId = typeIds.get(id) ?? null;

    const sets = setResolver.listSets(id, typeId);
    const { hash, quantities } = propertyWriter.writeEntitySets(node, sets);
    if (node.traits.isElement && (quantities.area || quantities.volume)) {
      quantitiesByNode.set(node, quantities);
    }

    const { materials, isFromType } = resolvedModel.materialAssignments[nodeIndex];
    materials.forEach(({ name, thickness }, position) => {
      buffer.addRow('entity_materials', [id, position, name, thickness, Number(isFromType)]);
    });

    const classifications = resolveClassifications(id, typeId);
    classifications.forEach((assignment, position) => {
      const { system, code, name } = assignment.classification;
      const row = [id, position, system, code, name, Number(assignment.isFromType)];
      buffer.addRow('entity_classifications', row);
    });

    const entityRow = createEntityRow(node, {
      type: typeId === null ? null : getType(typeId),
      sortRank: resolvedModel.sortRanks[nodeIndex],
      elevation: elevationsByStorey.get(id) ?? null,
      propertiesHash: hash,
      hasPropertySet: sets.some(({ kind }) => kind === 'property'),
      hasMaterial: resolvedModel.nodesWithMaterial.has(node),
      hasClassification: classifications.length > 0,
      hasDuplicateGuid: resolvedModel.duplicateGuidIds.has(id),
      isEmptySet: resolvedModel.emptySetIds.has(id),
    });
    buffer.addRow('entities', entityRow);
  }

  for (let index = 0; index < nodes.length; index++) {
    writeEntity(nodes[index], index);
    if (!buffer.hasFullBatches) continue;
    await buffer.sendFullBatches();
    onProgress(index / nodes.length);
  }
  for (const node of quantitiesByNode.keys()) {
    buffer.addRow('element_quantities', createQuantityRow(node, 'gross', quantitiesByNode));
    buffer.addRow('element_quantities', createQuantityRow(node, 'net', quantitiesByNode));
    if (buffer.hasFullBatches) await buffer.sendFullBatches();
  }
  propertyWriter.writePropertyNames();
  await buffer.sendAllBatches();
}
