import type { StepReference } from '../../src/engine/step/stepValue';
import type { IfcWriter } from '../../src/engine/writer/ifcWriter';
import { listReferences, type Product } from '../../src/engine/writer/products';

const UNICLASS_ENTRIES = [
  { code: 'EF_25_10', name: 'Walls', classNames: ['IfcWall'] },
  { code: 'EF_25_30', name: 'Doors and windows', classNames: ['IfcDoor', 'IfcWindow'] },
  { code: 'EF_30_10', name: 'Roofs', classNames: ['IfcRoof'] },
  { code: 'EF_30_20', name: 'Floors', classNames: ['IfcSlab'] },
  { code: 'EF_35_10', name: 'Stairs', classNames: ['IfcStair'] },
];

export function assignMaterial(writer: IfcWriter, object: StepReference, name: string): void {
  writer.addRooted('IfcRelAssociatesMaterial', {
    RelatedObjects: [object],
    RelatingMaterial: writer.add('IfcMaterial', { Name: name }),
  });
}

export function classifyElements(writer: IfcWriter, elements: Product[]): void {
  const system = writer.add('IfcClassification', { Source: 'NBS', Name: 'Uniclass 2015' });
  for (const { code, name, classNames } of UNICLASS_ENTRIES) {
    const members = elements.filter((element) => classNames.includes(element.className));
    writer.addRooted('IfcRelAssociatesClassification', {
      RelatedObjects: listReferences(members),
      RelatingClassification: writer.add('IfcClassificationReference', {
        Identification: code,
        Name: name,
        ReferencedSource: system,
      }),
    });
  }
}
