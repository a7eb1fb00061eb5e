import type { IfcModel } from '../step/ifcModel';
import type { IfcRecord } from '../step/ifcRecord';
import { memoizeByKey } from '../memoize';
import { mapAllTargets, RELATIONSHIPS } from './relationships';

export interface Classification {
  system: string | null;
  code: string | null;
  name: string | null;
  /** The codes of the references above this one, nearest first. */
  parentCodes: string[];
}

interface ClassificationAssignment {
  classification: Classification;
  isFromType: boolean;
}

const NO_ASSIGNMENTS: ClassificationAssignment[] = [];

function readCode(reference: IfcRecord): string | null {
  // IFC2X3 has ItemReference in place of Identification, and notations made of facets.
  const facetValues = reference
    .getRecords('NotationFacets')
    .map((facet) => facet.getString('NotationValue'));
  if (facetValues.length > 0) return facetValues.join(' ');
  return reference.getString('Identification') ?? reference.getString('ItemReference');
}

/** Reads the target of an IfcRelAssociatesClassification: a reference, or a whole system. */
export function readClassification(record: IfcRecord | null): Classification {
  const referencesById = new Map<number, IfcRecord>();
  let source = record;
  while (source && !source.isA('IfcClassification') && !referencesById.has(source.id)) {
    referencesById.set(source.id, source);
    source = source.getRecord('ReferencedSource');
  }
  const references = [...referencesById.values()];
  const [code = null, ...parentCodes] = references.map(readCode);
  return {
    system: source?.isA('IfcClassification') ? source.getString('Name') : null,
    code,
    name: references.at(0)?.getString('Name') ?? null,
    parentCodes: parentCodes.filter((parentCode) => parentCode !== null),
  };
}

/** Creates a function that gives an object's classifications, followed by those of its type. */
export function createClassificationResolver(
  model: IfcModel,
): (objectId: number, typeId: number | null) => ClassificationAssignment[] {
  const referenceIds = mapAllTargets(model, RELATIONSHIPS.classification);
  const getClassification = memoizeByKey((id: number) => readClassification(model.getRecord(id)));

  return (objectId, typeId) => {
    if (referenceIds.size === 0) return NO_ASSIGNMENTS;
    const ownIds = referenceIds.get(objectId) ?? [];
    const typeIds = (typeId !== null && referenceIds.get(typeId)) || [];
    if (ownIds.length + typeIds.length === 0) return NO_ASSIGNMENTS;
    return [...new Set([...ownIds, ...typeIds])].map((id) => ({
      classification: getClassification(id),
      isFromType: !ownIds.includes(id),
    }));
  };
}
