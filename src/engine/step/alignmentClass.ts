import type { IfcModel } from './ifcModel';

/**
 * IfcAlignment has an Axis before its PredefinedType in IFC4X1, and lost it during the release
 * candidates of IFC4X3. The first record tells which form a file of that time has.
 */
export function resolveAlignmentClass(model: IfcModel): void {
  const fileClass = model.classes.find(({ ifcClass }) => ifcClass.name === 'IfcAlignment');
  if (!fileClass?.rows.length) return;
  const valueCount = model.getRecordAt(fileClass.rows[0]).getValues().length;
  fileClass.ifcClass =
    model.schema.findClassVariant('IfcAlignment', valueCount) ?? fileClass.ifcClass;
}
