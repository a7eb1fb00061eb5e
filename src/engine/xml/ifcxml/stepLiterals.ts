/** Turns the text of ifcXML values into STEP literals. */
import type { IfcSchema, PrimitiveType } from '../../schema/ifcSchema';
import { formatStepString } from '../../writer/stepLiterals';

type ValueKind = PrimitiveType | 'ENUM' | 'SELECT' | 'RECORD';

export interface ValueType {
  kind: ValueKind;
  aggregateDepth: number;
}

const NUMBER_PATTERN = /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?$/;
/** `1,250` may be 1.25 or 1250. */
const AMBIGUOUS_COMMA_PATTERN = /^[-+]?[1-9]\d{0,2},\d{3}$/;
/** The usual form of a point or a direction. */
const PLAIN_NUMBERS_PATTERN = /^-?\d[\d.]*(?: -?\d[\d.]*){0,3}$/;
const PLAIN_TEXT_PATTERN = /^[ -&(-[\]-~]*$/;
const LOGICAL_LITERALS = new Map([
  ['true', '.T.'],
  ['1', '.T.'],
  ['false', '.F.'],
  ['0', '.F.'],
  ['unknown', '.U.'],
]);
/** The STEP reader reports this as a file problem. */
const INVALID_NUMBER = 'NAN';
export const UNSET = '$';

export function resolveValueType(
  schema: IfcSchema,
  typeName: string,
  aggregateDepth = 0,
): ValueType {
  if (!typeName.startsWith('Ifc')) return { kind: typeName as PrimitiveType, aggregateDepth };
  const type = schema.findType(typeName);
  if (type?.kind === 'defined') {
    return resolveValueType(schema, type.baseTypeName, aggregateDepth + type.aggregateDepth);
  }
  if (type) return { kind: type.kind === 'enum' ? 'ENUM' : 'SELECT', aggregateDepth };
  return { kind: 'RECORD', aggregateDepth };
}

/**
 * Converts the id in two halves. V8 caches the text of each number that it converts, so a million
 * distinct ones would each survive a garbage collection.
 */
export function formatId(id: number): string {
  const thousands = Math.floor(id / 1000);
  const units = id % 1000;
  if (thousands === 0) return `#${units}`;
  return `#${thousands}${units < 10 ? '00' : units < 100 ? '0' : ''}${units}`;
}

/** Leaves U+FFFD unescaped, so that the STEP reader reports the text that did not decode. */
export function formatString(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) return `'${text}'`;
  return formatStepString(text).replaceAll('\\X2\\FFFD\\X0\\', '\uFFFD');
}

/** Some exporters print numbers with the decimal comma of their locale. */
function formatNumber(token: string): string {
  if (NUMBER_PATTERN.test(token)) return token;
  const literal = token.replace(',', '.');
  return NUMBER_PATTERN.test(literal) && !AMBIGUOUS_COMMA_PATTERN.test(token)
    ? literal
    : INVALID_NUMBER;
}

function formatSingleValue(text: string, kind: ValueKind): string {
  if (kind === 'STRING') return formatString(text);
  const token = text.trim();
  if (token === '') return UNSET;
  switch (kind) {
    case 'REAL':
    case 'NUMBER':
    case 'INTEGER':
      return formatNumber(token);
    case 'BOOLEAN':
    case 'LOGICAL':
      return LOGICAL_LITERALS.get(token.toLowerCase()) ?? UNSET;
    case 'ENUM':
      return /^\w+$/.test(token) ? `.${token.toUpperCase()}.` : UNSET;
    case 'BINARY':
      return /^[\da-f]+$/i.test(token) ? `"0${token.toUpperCase()}"` : UNSET;
    case 'SELECT':
      return formatString(text);
    case 'RECORD':
      return UNSET;
  }
}

/** Returns one literal, or for an aggregate the comma-separated literals of its items. */
export function formatText(text: string, { kind, aggregateDepth }: ValueType): string {
  if (aggregateDepth === 0) return formatSingleValue(text, kind);
  if ((kind === 'REAL' || kind === 'INTEGER') && PLAIN_NUMBERS_PATTERN.test(text)) {
    // `replaceAll` with a string pattern gives a rope, which is slower to read.
    return text.replace(/ /g, ',');
  }
  return (text.match(/\S+/g) ?? []).map((item) => formatSingleValue(item, kind)).join(',');
}

/** Splits the items of a list of lists, which ifcXML writes flat, into rows. */
export function groupIntoRows(items: string[], rowLength: number): string {
  const step = rowLength >= 1 ? rowLength : items.length;
  const rows: string[] = [];
  for (let start = 0; start < items.length; start += step) {
    rows.push(`(${items.slice(start, start + step).join(',')})`);
  }
  return rows.join(',');
}
