import type { SelectOption } from '../../components/common/selectOption';
import { QUERY_TEXT } from '../../constants/text/queryText';
import { getGroupClass } from '../../engine/model/elements';
import { countRecords, type ClassCount } from '../../engine/model/modelSummary';
import { getPluralClassLabel } from '../../utils/classLabels';
import { formatCount } from '../../utils/formatNumber';

/** Supertypes that select all elements, or no more than the spaces. */
const GENERIC_CLASSES = new Set([
  'IfcRoot',
  'IfcObjectDefinition',
  'IfcObject',
  'IfcProduct',
  'IfcElement',
  'IfcSpatialElement',
  'IfcSpatialStructureElement',
]);

/**
 * The model's element classes and their supertypes. `selectedType` is offered even when the model
 * lacks it, as happens with a query that was saved on another model.
 */
export function listTypeOptions(
  classCounts: ClassCount[],
  selectedType: string,
): SelectOption<string>[] {
  const elementClasses = classCounts.filter(({ isElement }) => isElement);
  const classNames = elementClasses.flatMap(({ name, supertypes }) => [
    getGroupClass(name),
    ...supertypes,
  ]);
  const options = [...new Set([...classNames, selectedType])]
    .filter((className) => className && !GENERIC_CLASSES.has(className))
    .map((className) => {
      const count = countRecords(elementClasses, className);
      return {
        value: className,
        label: getPluralClassLabel(className),
        description: `${className} · ${count > 0 ? formatCount(count) : QUERY_TEXT.notInModel}`,
      };
    })
    .sort((first, second) => first.label.localeCompare(second.label));
  return [{ value: '', label: QUERY_TEXT.anyType }, ...options];
}
