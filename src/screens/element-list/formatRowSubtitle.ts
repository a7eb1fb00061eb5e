import type { EntityRow } from '../../database/entity-set/entitySetDao';
import { listDistinctTexts } from '../../utils/listDistinctTexts';

export type RowSubtitleKind = 'storeyAndType' | 'type' | 'guid';

export function formatRowSubtitle(row: EntityRow, kind: RowSubtitleKind): string | null {
  if (kind === 'guid') return row.guid;
  // Revit repeats the type's name in the element's name.
  const isTypeNameInformative = row.typeName && !row.name?.includes(row.typeName);
  const type = isTypeNameInformative ? row.typeName : row.className;
  return kind === 'type' ? type : listDistinctTexts([row.storeyName, type]).join(' · ');
}
