import type { IfcRecord } from '../../step/ifcRecord';

/** The members of IfcObjectReferenceSelect that are described by the records they refer to. */
const COMPONENT_ATTRIBUTES = [
  'ThePerson',
  'TheOrganization',
  'DateComponent',
  'TimeComponent',
  'Material',
  'Materials',
];

function joinNumbers(record: IfcRecord, attributeNames: string[], separator: string): string {
  return attributeNames
    .map((attributeName) => String(record.getNumber(attributeName) ?? 0).padStart(2, '0'))
    .join(separator);
}

function describeAttributes(record: IfcRecord): string {
  if (record.isA('IfcCalendarDate')) {
    return joinNumbers(record, ['YearComponent', 'MonthComponent', 'DayComponent'], '-');
  }
  if (record.isA('IfcLocalTime')) {
    return joinNumbers(record, ['HourComponent', 'MinuteComponent'], ':');
  }
  const texts = record
    .getValues()
    .flat()
    .filter((value) => typeof value === 'string' && value.trim() !== '');
  return record.getString('Name') || texts.join(', ') || record.className;
}

/** The text shown for a referenced record. It has no record id, which every export changes. */
export function describeRecord(record: IfcRecord): string {
  const components = COMPONENT_ATTRIBUTES.flatMap((name) => record.getRecords(name));
  return (components.length > 0 ? components : [record]).map(describeAttributes).join(', ');
}
