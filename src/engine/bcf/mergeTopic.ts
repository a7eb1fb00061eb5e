import { EDITABLE_FIELDS, type BcfComment, type BcfTopic, type EditableField } from './bcfTopic';
import type { LocalEdit, Note } from './note';

type FieldOutcome = 'imported' | 'local' | 'conflict';

function isAfter(date: string, otherDate: string): boolean {
  return Date.parse(date) > Date.parse(otherDate);
}

function getRevisionDate(topic: BcfTopic): string {
  return topic.modifiedDate ?? topic.creationDate;
}

/** The union of two lists. `chooseItem` decides between two items with the same GUID. */
function mergeByGuid<Item extends { guid: string }>(
  localItems: Item[],
  importedItems: Item[],
  chooseItem: (local: Item, imported: Item) => Item,
): Item[] {
  const itemsByGuid = new Map<string, Item>();
  for (const item of [...localItems, ...importedItems]) {
    const key = item.guid.toLowerCase();
    const existingItem = itemsByGuid.get(key);
    itemsByGuid.set(key, existingItem ? chooseItem(existingItem, item) : item);
  }
  return [...itemsByGuid.values()];
}

function chooseNewerComment(local: BcfComment, imported: BcfComment): BcfComment {
  const isImportedNewer = isAfter(
    imported.modifiedDate ?? imported.date,
    local.modifiedDate ?? local.date,
  );
  return isImportedNewer ? imported : local;
}

function mergeEditedField(
  note: Note,
  imported: BcfTopic,
  field: EditableField,
  edit: LocalEdit,
): FieldOutcome {
  if (imported[field] === note.topic[field]) return 'imported';
  const isExported = note.exportDate !== null && !isAfter(edit.date, note.exportDate);
  const canBeReply = isExported && isAfter(getRevisionDate(imported), edit.date);
  // A previous value in a reply is ambiguous: the sender reverted the edit, or never received it.
  if (edit.previousValues.includes(imported[field])) return canBeReply ? 'conflict' : 'local';
  return canBeReply ? 'imported' : 'conflict';
}

/** Merges an imported copy of the note's topic into `note`. docs/notes.md lists the rules. */
export function mergeTopic(note: Note, imported: BcfTopic): Note {
  const local = note.topic;
  const comments = mergeByGuid(local.comments, imported.comments, chooseNewerComment);
  // A BCF viewpoint is immutable, so an import only supplies a part that is missing.
  const viewpoints = mergeByGuid(local.viewpoints, imported.viewpoints, (viewpoint, copy) => ({
    ...viewpoint,
    visualization: viewpoint.visualization ?? copy.visualization,
    snapshot: viewpoint.snapshot ?? copy.snapshot,
  }));

  const revisionDate = getRevisionDate(imported);
  if (note.importedRevisionDate && isAfter(note.importedRevisionDate, revisionDate)) {
    return { ...note, topic: { ...local, comments, viewpoints } };
  }

  const { modifiedDate, modifiedAuthor } = isAfter(getRevisionDate(local), revisionDate)
    ? local
    : imported;
  const merged: Note = {
    ...note,
    topic: {
      ...local,
      ...imported,
      guid: local.guid,
      modifiedDate,
      modifiedAuthor,
      comments,
      viewpoints,
    },
    localEdits: {},
    conflictingValues: {},
    importedRevisionDate: revisionDate,
  };
  for (const field of EDITABLE_FIELDS) {
    const edit = note.localEdits[field];
    const outcome = edit ? mergeEditedField(note, imported, field, edit) : 'imported';
    if (outcome === 'imported') continue;
    merged.topic[field] = local[field];
    merged.localEdits[field] = edit;
    if (outcome === 'conflict') merged.conflictingValues[field] = imported[field];
  }
  return merged;
}
