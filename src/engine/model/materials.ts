import type { IfcClass } from '../schema/ifcClass';
import type { IfcModel } from '../step/ifcModel';
import type { IfcRecord } from '../step/ifcRecord';
import { memoizeByKey, SMALL_CACHE_SIZE } from '../memoize';
import { mapAllTargets, RELATIONSHIPS } from './relationships';

export interface Material {
  name: string;
  /** A layer's thickness, in the model's length unit. */
  thickness: number | null;
}

export interface MaterialAssignment {
  materials: Material[];
  isFromType: boolean;
}

const NO_MATERIALS: Material[] = [];

/**
 * The attributes that lead from a usage to its set, from a set to its members, and from a member to
 * its material. A walk only moves on to later levels, so a malformed file cannot make it loop.
 */
const MEMBER_ATTRIBUTE_LEVELS = [
  ['ForLayerSet', 'ForProfileSet', 'ForProfileEndSet'],
  ['MaterialLayers', 'MaterialProfiles', 'MaterialConstituents', 'Materials'],
  ['Material'],
];

const listMemberAttributes = memoizeByKey((ifcClass: IfcClass) =>
  MEMBER_ATTRIBUTE_LEVELS.flatMap((names, level) =>
    names.filter((name) => ifcClass.getAttributeIndex(name) >= 0).map((name) => ({ name, level })),
  ),
);

type DefinitionVisitor = (definition: IfcRecord, owner: IfcRecord | null) => void;

function visitMembers(
  record: IfcRecord,
  firstLevel: number,
  visitDefinition: DefinitionVisitor,
): void {
  for (const { name, level } of listMemberAttributes(record.ifcClass)) {
    if (level < firstLevel) continue;
    for (const member of record.getRecords(name)) {
      visitDefinition(member, record);
      visitMembers(member, level + 1, visitDefinition);
    }
  }
}

/** Calls `visitDefinition` for an IfcMaterialSelect and each set, member and material under it. */
export function forEachMaterialDefinition(
  definition: IfcRecord,
  visitDefinition: DefinitionVisitor,
): void {
  visitDefinition(definition, null);
  visitMembers(definition, 0, visitDefinition);
}

function readMaterials(definition: IfcRecord | null): Material[] {
  const materials: Material[] = [];
  if (!definition) return materials;
  forEachMaterialDefinition(definition, (record, owner) => {
    if (!record.isA('IfcMaterial')) return;
    const thickness = owner?.getNumber('LayerThickness') ?? null;
    materials.push({ name: record.getString('Name') ?? '', thickness });
  });
  return materials;
}

/** Creates a function that gives an object's materials, or else those of its type. */
export function createMaterialResolver(
  model: IfcModel,
): (objectId: number, typeId: number | null) => MaterialAssignment {
  const definitionIds = mapAllTargets(model, RELATIONSHIPS.material);
  const readMaterialsOnce = memoizeByKey((id: number) => readMaterials(model.getRecord(id)));

  /** Exporters write a layer set usage for each wall, so its materials are cached by layer set. */
  const getDefinitionMaterials = memoizeByKey((id: number): Material[] => {
    const layerSet = model.getRecord(id)?.getRecord('ForLayerSet');
    return readMaterialsOnce(layerSet?.id ?? model.findIdenticalId(id));
  }, SMALL_CACHE_SIZE);

  function listMaterials(objectId: number): Material[] {
    const ids = definitionIds.get(objectId);
    if (!ids) return NO_MATERIALS;
    if (ids.length === 1) return getDefinitionMaterials(ids[0]);
    return [...new Set(ids)].flatMap(getDefinitionMaterials);
  }

  return (objectId, typeId) => {
    const materials = listMaterials(objectId);
    if (materials.length > 0 || typeId === null) return { materials, isFromType: false };
    return { materials: listMaterials(typeId), isFromType: true };
  };
}
