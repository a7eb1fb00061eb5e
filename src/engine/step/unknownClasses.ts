import { IfcClass } from '../schema/ifcClass';
import { addFileProblem } from './fileProblems';
import type { IfcModel } from './ifcModel';
import { StepReference } from './stepValue';

function hasPlacementAndShape(model: IfcModel, row: number, elementClass: IfcClass): boolean {
  const values = model.getRecordAt(row).getValues();
  const refersTo = (attributeName: string, className: string): boolean => {
    const value = values[elementClass.getAttributeIndex(attributeName)];
    return value instanceof StepReference && model.getClass(value.id)?.isA(className) === true;
  };
  return (
    refersTo('ObjectPlacement', 'IfcObjectPlacement') &&
    refersTo('Representation', 'IfcProductRepresentation')
  );
}

/**
 * Reports the classes that the schema lacks. One whose records have a product's placement and shape
 * becomes a subtype of IfcElement, under the file's own name.
 */
export function resolveUnknownClasses(model: IfcModel): void {
  const { schema } = model;
  const elementClass = schema.findClass('IfcElement');
  for (const fileClass of model.listClassCounts()) {
    const { ifcClass, count, rows } = fileClass;
    if (!elementClass || schema.findClass(ifcClass.name)) continue;
    addFileProblem(model.problems, 'unknownClasses', ifcClass.name, count);
    if (rows.some((row) => hasPlacementAndShape(model, row, elementClass))) {
      fileClass.ifcClass = new IfcClass(ifcClass.name, elementClass);
    }
  }
}
