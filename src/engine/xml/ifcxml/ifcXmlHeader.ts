import type { StepHeader } from '../../step/stepHeader';
import type { XmlAttribute } from '../xmlTokenizer';
import { formatString } from './stepLiterals';

/** Matches `IFC2x3`, `i-ifc2x3`, `IFC4/Add2`, `IFC4/3/ADD2` and `IFC4X3_RC1`. */
const SCHEMA_PATTERN = /IFC(\d)(?:[X_./](\d)(?!\d)(?:[_/](RC\d))?)?/i;
/** Exporters leave stale versions in prefixed namespaces, so these attributes come first. */
const PREFERRED_ATTRIBUTE_NAMES = ['schema_name', 'xmlns'];

/** Finds the schema that the namespaces or other attributes of an outer element name. */
export function findSchemaIdentifier(attributes: XmlAttribute[]): string | null {
  const preferred = attributes.filter(({ name }) =>
    PREFERRED_ATTRIBUTE_NAMES.includes(name.qualified),
  );
  for (const { value } of [...preferred, ...attributes]) {
    const [, major, minor, candidate] = SCHEMA_PATTERN.exec(value) ?? [];
    if (major) return `IFC${major}${minor ? `X${minor}` : ''}${candidate ? `_${candidate}` : ''}`;
  }
  return null;
}

/** `fields` are the children of the header element. */
export function createXmlHeader(
  fields: { name: string; text: string }[],
  schemaIdentifier: string,
): StepHeader {
  const listTexts = (name: string): string[] =>
    fields.flatMap((field) => (field.name === name && field.text.trim()) || []);
  return {
    descriptions: listTexts('documentation'),
    fileName: listTexts('name')[0] ?? null,
    timestamp: listTexts('time_stamp')[0] ?? null,
    authors: listTexts('author'),
    organizations: listTexts('organization'),
    preprocessorVersion: listTexts('preprocessor_version')[0] ?? null,
    originatingSystem: listTexts('originating_system')[0] ?? null,
    schemaIdentifier,
  };
}

/** Returns the lines of a STEP file that come before its records. */
export function formatHeaderLines(header: StepHeader): string[] {
  const formatField = (field: string | string[] | null): string =>
    Array.isArray(field) ? `(${field.map(formatString).join(',')})` : formatString(field ?? '');
  const fileNameFields = [
    header.fileName,
    header.timestamp,
    header.authors,
    header.organizations,
    header.preprocessorVersion,
    header.originatingSystem,
    null,
  ];
  return [
    'ISO-10303-21;',
    'HEADER;',
    `FILE_DESCRIPTION(${formatField(header.descriptions)},'2;1');`,
    `FILE_NAME(${fileNameFields.map(formatField).join(',')});`,
    `FILE_SCHEMA(${formatField([header.schemaIdentifier])});`,
    'ENDSEC;',
    'DATA;',
  ];
}
