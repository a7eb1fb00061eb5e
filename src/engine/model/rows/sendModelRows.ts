import { FieldReader } from '../../step/fields/fieldReader';
import type { IfcModel } from '../../step/ifcModel';
import type { JobContext } from '../../worker/jobContext';
import { createClassificationResolver } from '../classifications';
import { PREDEFINED_TYPE_FIELDS, resolvePredefinedType } from '../predefinedType';
import type { ElementQuantities } from '../quantities';
import type { ResolvedModel } from '../resolveModel';
import type { EntityNode } from '../structure/entityTree';
import {
  createEntityRow,
  ENTITY_FIELDS,
  type EntityAttributes,
  type EntityType,
} from './entityRow';
import { PropertyRowWriter } from './propertyRowWriter';
import { writeQuantityRows } from './quantityRows';
import { RowBuffer } from './rowBuffer';

const TYPE_FIELDS = { name: ['text', 'Name'], ...PREDEFINED_TYPE_FIELDS } as const;
/** Full batches are sent after this many entities. */
const ENTITY_GROUP_LENGTH = 512;

function readEntityTypes(model: IfcModel, typeIds: Set<number>): Map<number | null, EntityType> {
  const typesById = new Map<number | null, EntityType>();
  const rows = [...typeIds].map((id) => model.findRowInMemory(id)).filter((row) => row >= 0);
  new FieldReader(model, TYPE_FIELDS).forEachRow(new Int32Array(rows), (values, row) => {
    const id = model.index.ids[row];
    typesById.set(id, { id, name: values.name, predefinedType: resolvePredefinedType(values) });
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
  const buffer = new RowBuffer(context);
  const propertyWriter = new PropertyRowWriter(buffer, setResolver.pool);
  const quantitiesByNode = new Map<EntityNode, ElementQuantities>();

  function writeEntity(attributes: EntityAttributes, nodeIndex: number): void {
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
      buffer.addRow('entity_materials', [id, position, name, thickness, isFromType ? 1 : 0]);
    }

    const classifications = resolveClassifications(id, typeId);
    for (let position = 0; position < classifications.length; position++) {
      const { classification, isFromType: isInherited } = classifications[position];
      const { system, code, name } = classification;
      buffer.addRow('entity_classifications', [
        id,
        position,
        system,
        code,
        name,
        isInherited ? 1 : 0,
      ]);
    }

    const entityRow = createEntityRow(node, attributes, {
      name: resolvedModel.names[nodeIndex],
      hasOwner: attributes.ownerId !== null && model.hasRecord(attributes.ownerId),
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
    buffer.addRow('entities', entityRow);
  }

  const entityReader = new FieldReader(model, ENTITY_FIELDS);
  for (let index = 0; index < nodes.length;) {
    const rows = resolvedModel.rows.subarray(index, index + ENTITY_GROUP_LENGTH);
    entityReader.forEachRow(rows, (attributes) => writeEntity(attributes, index++));
    if (!buffer.hasFullBatches) continue;
    await buffer.sendFullBatches();
    onProgress(index / nodes.length);
  }
  for (const node of quantitiesByNode.keys()) {
    writeQuantityRows(node, quantitiesByNode, buffer);
    if (buffer.hasFullBatches) await buffer.sendFullBatches();
  }
  propertyWriter.writePropertyNames();
  await buffer.sendAllBatches();
}
