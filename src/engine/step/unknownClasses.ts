import { IfcClass } from '../schema/ifcClass';
import { addFileProblem } from './fileProblems';
import type { IfcModel } from './ifcModel';
import { StepReference } from './stepValue';

function hasPlacementAndShape(model: IfcModel, id: number, elementClass: IfcClass): boolean {
  const values = model.getRecord(id)?.getValues() ?? [];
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
  const { schema, classes, index } = model;
  const isUnresolved = classes.map(
    ({ ifcClass, count }) => count > 0 && !schema.findClass(ifcClass.name),
  );
  const elementClass = schema.findClass('IfcElement');
  if (!elementClass || !isUnresolved.includes(true)) return;
  for (const { ifcClass, count } of classes.filter((_, classIndex) => isUnresolved[classIndex])) {
    addFileProblem(model.problems, 'unknownClasses', ifcClass.name, count);
  }
  for (let row = 0; row < index.count; row++) {
    const classIndex = index.classIndexes[row];
    if (isUnresolved[classIndex] && hasPlacementAndShape(model, index.ids[row], elementClass)) {
      classes[classIndex].ifcClass = new IfcClass(classes[classIndex].ifcClass.name, elementClass);
      isUnresolved[classIndex] = false;
    }
  }
}
