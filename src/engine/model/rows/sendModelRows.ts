import { createColumnReader } from '../../step/fields/columnReader';
import type { IfcModel } from '../../step/ifcModel';
import type { JobContext } from '../../worker/jobContext';
import { createClassificationResolver } from '../classifications';
import { createPredefinedTypeReader } from '../predefinedType';
import type { ElementQuantities } from '../quantities';
import type { ResolvedModel } from '../resolveModel';
import type { EntityNode } from '../structure/entityTree';
import {
  createEntityReader,
  createEntityRow,
  type EntityColumns,
  type EntityType,
} from './entityRow';
import { createModelRows } from './modelTables';
import { PropertyRowWriter } from './propertyRowWriter';
import { writeQuantityRows } from './quantityRows';
import { RowBuffer } from './rowBuffer';

/** Full batches are sent after this many entities. */
const ENTITY_GROUP_LENGTH = 256;

function readEntityTypes(model: IfcModel, typeIds: Set<number>): Map<number | null, EntityType> {
  const typesById = new Map<number | null, EntityType>();
  const rows = new Int32Array(
    [...typeIds].map((id) => model.findRowInMemory(id)).filter((row) => row >= 0),
  );
  const names = createColumnReader(model, 'IfcTypeObject', 'Name', 'text')(rows);
  const predefinedTypes = createPredefinedTypeReader(model, 'IfcTypeObject')(rows);
  rows.forEach((row, index) => {
    const id = model.index.ids[row];
    typesById.set(id, { id, name: names[index], predefinedType: predefinedTypes[index] });
  });
  return typesById;
}

/** Sends every row of the parsed tables. `onProgress` receives the fraction of entities done. */
export async function sendModelRows(
  resolvedModel: ResolvedModel,
  elevationsByStorey: Map<number, number>,
  context: JobContext,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { model, nodes, typeIds, setResolver } = resolvedModel;
  const typesById = readEntityTypes(model, new Set(typeIds.values()));
  const resolveClassifications = createClassificationResolver(model);
  const rows = createModelRows();
  const buffer = new RowBuffer(context, rows);
  const propertyWriter = new PropertyRowWriter(rows, setResolver.pool);
  const quantitiesByNode = new Map<EntityNode, ElementQuantities>();

  function writeEntity(nodeIndex: number, columns: EntityColumns, columnIndex: number): void {
    const node = nodes[nodeIndex];
    const { id } = node;
    const typeId = typeIds.get(id) ?? null;

    const sets = setResolver.listSets(id, typeId);
    const { hash, quantities, hasPropertySet } = propertyWriter.writeEntitySets(node, sets);
    if (node.traits.isElement && (quantities.area || quantities.volume)) {
      quantitiesByNode.set(node, quantities);
    }

    const { materials, isFromType } = resolvedModel.materialAssignments[nodeIndex];
    for (let position = 0; position < materials.length; position++) {
      const { name, thickness } = materials[position];
      rows.entity_materials.push([id, position, name, thickness, isFromType ? 1 : 0]);
    }

    const classifications = resolveClassifications(id, typeId);
    for (let position = 0; position < classifications.length; position++) {
      const { classification, isFromType: isInherited } = classifications[position];
      const { system, code, name } = classification;
      rows.entity_classifications.push([id, position, system, code, name, isInherited ? 1 : 0]);
    }

    const ownerId = columns.ownerIds[columnIndex];
    const entityRow = createEntityRow(node, columns, columnIndex, {
      name: resolvedModel.names[nodeIndex],
      hasOwner: ownerId !== null && model.hasRecord(ownerId),
      type: typesById.get(typeId) ?? null,
      sortRank: resolvedModel.sortRanks[nodeIndex],
      elevation: elevationsByStorey.get(id) ?? null,
      propertiesHash: hash,
      hasPropertySet,
      hasMaterial: materials.length > 0 || resolvedModel.coveredWholes.has(node),
      hasClassification: classifications.length > 0,
      hasDuplicateGuid: resolvedModel.duplicateGuidIds.has(id),
      isEmptySet: resolvedModel.emptySetIds.has(id),
    });
    rows.entities.push(entityRow);
  }

  const readEntityColumns = createEntityReader(model);
  for (let start = 0; start < nodes.length; start += ENTITY_GROUP_LENGTH) {
    const end = Math.min(start + ENTITY_GROUP_LENGTH, nodes.length);
    const columns = readEntityColumns(resolvedModel.rows.subarray(start, end));
    for (let index = start; index < end; index++) writeEntity(index, columns, index - start);
    await buffer.sendFullBatches();
    onProgress(end / nodes.length);
  }
  const measuredNodes = [...quantitiesByNode.keys()];
  for (let index = 0; index < measuredNodes.length; index++) {
    writeQuantityRows(measuredNodes[index], quantitiesByNode, rows);
    if (index % ENTITY_GROUP_LENGTH === 0) await buffer.sendFullBatches();
  }
  propertyWriter.writePropertyNames();
  await buffer.sendAllBatches();
}
