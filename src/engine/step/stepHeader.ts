import { isIfcSchemaIdentifier } from '../schema/schemaName';
import type { StepValue } from './stepValue';
import { createUnreadableModelError, UNREADABLE_CAUSES } from './unreadableModel';

/** The header section of ISO 10303-21, clause 8. An unset or blank field is null. */
export interface StepHeader {
  descriptions: string[];
  fileName: string | null;
  timestamp: string | null;
  authors: string[];
  organizations: string[];
  preprocessorVersion: string | null;
  originatingSystem: string | null;
  /** As written, such as `IFC4X3_ADD2`. */
  schemaIdentifier: string;
}

function listTexts(value: StepValue | undefined): string[] {
  if (Array.isArray(value)) return value.flatMap(listTexts);
  return typeof value === 'string' && value.trim() !== '' ? [value.trim()] : [];
}

/** `entries` maps each upper-case header keyword to its parameters. Refuses other schemas. */
export function createHeader(entries: ReadonlyMap<string, StepValue[]>): StepHeader {
  const [schemaIdentifier] = listTexts(entries.get('FILE_SCHEMA'));
  if (!schemaIdentifier) throw createUnreadableModelError(UNREADABLE_CAUSES.noSchema);
  if (!isIfcSchemaIdentifier(schemaIdentifier)) {
    throw createUnreadableModelError(UNREADABLE_CAUSES.otherSchema(schemaIdentifier));
  }
  const [fileName, timestamp, authors, organizations, preprocessorVersion, originatingSystem] =
    entries.get('FILE_NAME') ?? [];
  return {
    descriptions: listTexts(entries.get('FILE_DESCRIPTION')?.[0]),
    fileName: listTexts(fileName)[0] ?? null,
    timestamp: listTexts(timestamp)[0] ?? null,
    authors: listTexts(authors),
    organizations: listTexts(organizations),
    preprocessorVersion: listTexts(preprocessorVersion)[0] ?? null,
    originatingSystem: listTexts(originatingSystem)[0] ?? null,
    schemaIdentifier,
  };
}
