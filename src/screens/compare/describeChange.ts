import { AUDIT_TEXT } from '../../constants/text/auditText';
import { COMPARE_TEXT } from '../../constants/text/compareText';
import {
  countGuids,
  mayHaveRenewedGuids,
  SIDES,
  type BuiltInField,
  type Comparison,
  type ElementChange,
  type FieldChange,
  type FieldValue,
} from '../../database/compare/comparison';
import { getClassLabel } from '../../utils/classLabels';
import { formatPropertyValue } from '../../utils/formatMeasure';
import { appendUnit, formatMetres } from '../../utils/formatNumber';
import { listDistinctTexts } from '../../utils/listDistinctTexts';

const SUMMARY_FIELD_COUNT = 3;

function getFieldLabel({ setName, name }: FieldChange): string {
  return setName === null ? COMPARE_TEXT.fields[name as BuiltInField] : name;
}

function formatExactValue({ value, unit }: FieldValue): string {
  return appendUnit(JSON.stringify(value), unit);
}

/** Values that would read the same are given with all their digits, and text with its quotes. */
export function describeField(
  field: FieldChange,
  isMetric: boolean,
): [label: string, oldText: string, newText: string] {
  const values = [field.oldValue, field.newValue];
  const texts = values.map((value) => formatPropertyValue(value, isMetric));
  const [oldText, newText] = texts[0] === texts[1] ? values.map(formatExactValue) : texts;
  return [getFieldLabel(field), oldText, newText];
}

function isCenterField({ setName, name }: FieldChange): boolean {
  return setName === null && name.startsWith('center');
}

export function describeNotComparable(guid: string | null): string {
  return guid?.trim() ? COMPARE_TEXT.duplicateGuid : COMPARE_TEXT.missingGuid;
}

/** One line on what changed. Null for an added or removed element. */
export function summarizeChange(
  { kind, guid, fields }: ElementChange,
  isMetric: boolean,
): string | null {
  if (kind === 'notComparable') return describeNotComparable(guid);
  if (fields.length === 0) return null;
  if (fields.every(isCenterField)) {
    const offsets = fields.map(
      ({ oldValue, newValue }) => Number(newValue.value) - Number(oldValue.value),
    );
    return COMPARE_TEXT.movedBy(formatMetres(Math.hypot(...offsets)));
  }
  if (fields.length === 1) return COMPARE_TEXT.fieldSummary(...describeField(fields[0], isMetric));
  const labels = fields.slice(0, SUMMARY_FIELD_COUNT).map(getFieldLabel);
  return COMPARE_TEXT.fieldsSummary(fields.length, labels);
}

export function describeElement({
  className,
  storeyName,
}: Pick<ElementChange, 'className' | 'storeyName'>): string {
  return listDistinctTexts([getClassLabel(className), storeyName]).join(' · ');
}

export function formatPairName({ modelNames }: Comparison): string {
  return COMPARE_TEXT.pairName(modelNames.A, modelNames.B);
}

/** What a reader must know to trust the counts. The screen and the report both show these. */
export function listWarnings(comparison: Comparison): { title: string; message?: string }[] {
  const { isCutShort, modelNames, sharedGuidCount, unbuiltShapeCount } = comparison;
  const cutShortNames = SIDES.filter((side) => isCutShort[side]).map((side) => modelNames[side]);
  const warnings: ReturnType<typeof listWarnings> = listDistinctTexts(cutShortNames).map(
    (name) => ({ title: AUDIT_TEXT.cutShort(name), message: AUDIT_TEXT.cutShortDetail }),
  );
  if (mayHaveRenewedGuids(comparison)) {
    warnings.push({
      title: COMPARE_TEXT.renewedGuids,
      message: COMPARE_TEXT.renewedGuidsDetail(sharedGuidCount, countGuids(comparison)),
    });
  }
  if (unbuiltShapeCount > 0)
    warnings.push({ title: COMPARE_TEXT.unbuiltShapes(unbuiltShapeCount) });
  return warnings;
}
