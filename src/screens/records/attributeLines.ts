import { RECORDS_TEXT } from '../../constants/text/recordsText';
import type { RawRecord, RawValue } from '../../engine/step/index-file/rawRecord';

export interface AttributeLine {
  /** Only an attribute's first line has its name. */
  attributeName: string | null;
  text: string;
  isUnset: boolean;
  /** The record that the line leads to. */
  targetId: number | null;
}

type Reference = Extract<RawValue, { kind: 'reference' }>;

function isReference(value: RawValue): value is Reference {
  return typeof value === 'object' && value !== null && 'id' in value;
}

function holdsReference(value: RawValue): boolean {
  if (!Array.isArray(value)) return isReference(value);
  return value.some(holdsReference);
}

/** Numbers are not rounded, since this view shows what the file holds. */
function formatValue(value: RawValue): string {
  if (value === null) return RECORDS_TEXT.unset;
  if (value === '') return RECORDS_TEXT.emptyText;
  if (typeof value === 'boolean') return value ? RECORDS_TEXT.true : RECORDS_TEXT.false;
  if (typeof value !== 'object') return String(value);
  if (Array.isArray(value)) return `(${value.map(formatValue).join(', ')})`;
  switch (value.kind) {
    case 'omitted':
      return RECORDS_TEXT.moreItems(value.count);
    case 'enum':
      return value.name;
    case 'typed':
      return `${formatValue(value.value)} (${value.typeName})`;
    case 'reference':
      return `#${value.id} ${value.className ?? RECORDS_TEXT.notInFile}`;
  }
}

/** A list of references gets a line for each, so that each can be followed. */
function splitValue(value: RawValue): RawValue[] {
  return Array.isArray(value) && holdsReference(value) ? value.flatMap(splitValue) : [value];
}

export function listAttributeLines({ attributes }: RawRecord): AttributeLine[] {
  return attributes.flatMap((attribute) =>
    splitValue(attribute.value).map((value, index) => ({
      attributeName: index === 0 ? attribute.name : null,
      text: formatValue(value),
      isUnset: value === null || value === '',
      targetId: isReference(value) && value.className ? value.id : null,
    })),
  );
}
