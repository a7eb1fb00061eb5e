import type { IfcModel } from '../step/ifcModel';
import type { IfcRecord } from '../step/ifcRecord';
import { parseModel } from '../step/loadModel';

/** Wraps records such as `#1=IFCWALL(…);` into a complete STEP file. */
export function createStepText(records: string | string[], schemaIdentifier = 'IFC4'): string {
  return [
    'ISO-10303-21;',
    'HEADER;',
    "FILE_DESCRIPTION(('ViewDefinition [ReferenceView]'),'2;1');",
    "FILE_NAME('test.ifc','2024-05-06T07:08:09',('Author'),('Office'),'Test writer','Test CAD','');",
    `FILE_SCHEMA(('${schemaIdentifier}'));`,
    'ENDSEC;',
    'DATA;',
    records,
    'ENDSEC;',
    'END-ISO-10303-21;',
  ]
    .flat()
    .join('\n');
}

export function createModel(records: string | string[], schemaIdentifier = 'IFC4'): IfcModel {
  return parseModel(new TextEncoder().encode(createStepText(records, schemaIdentifier)));
}

export function requireRecord(model: IfcModel, id: number): IfcRecord {
  const record = model.getRecord(id);
  if (!record) throw new Error(`The test model has no record #${id}`);
  return record;
}
