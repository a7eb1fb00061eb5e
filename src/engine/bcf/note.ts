import {
  EDITABLE_FIELDS,
  type BcfTopic,
  type EditableField,
  type EditableValues,
} from './bcfTopic';

export interface LocalEdit {
  date: string;
  previousValues: string[];
}

/** A topic, with the history that merging it with an imported copy needs. */
export interface Note {
  topic: BcfTopic;
  /** The edits made on this device that no imported file has confirmed yet. */
  localEdits: Partial<Record<EditableField, LocalEdit>>;
  /** Imported values that conflict with a local edit. They wait for the user's choice. */
  conflictingValues: Partial<EditableValues>;
  /** The modification date of the newest imported copy. */
  importedRevisionDate: string | null;
  exportDate: string | null;
}

export function createNote(topic: BcfTopic): Note {
  return {
    topic,
    localEdits: {},
    conflictingValues: {},
    importedRevisionDate: null,
    exportDate: null,
  };
}

/** Records each value of `values` that differs from the note's as a local edit. */
export function editNote(
  note: Note,
  values: Partial<EditableValues>,
  author: string,
  date: string,
): Note {
  const topic = { ...note.topic };
  const localEdits = { ...note.localEdits };
  const conflictingValues = { ...note.conflictingValues };
  for (const field of EDITABLE_FIELDS) {
    const value = values[field];
    if (value === undefined || value === topic[field]) continue;
    const previousValues = [...(localEdits[field]?.previousValues ?? []), topic[field]];
    localEdits[field] = { date, previousValues };
    delete conflictingValues[field];
    topic[field] = value;
    topic.modifiedDate = date;
    topic.modifiedAuthor = author || null;
  }
  return { ...note, topic, localEdits, conflictingValues };
}

export type ConflictChoice = 'local' | 'imported';

export function resolveConflicts(note: Note, choice: ConflictChoice, date: string): Note {
  const topic = { ...note.topic };
  const localEdits = { ...note.localEdits };
  for (const field of EDITABLE_FIELDS) {
    const importedValue = note.conflictingValues[field];
    if (importedValue === undefined) continue;
    if (choice === 'imported') {
      topic[field] = importedValue;
      delete localEdits[field];
    } else {
      // The rejected value counts as replaced, so the same file raises no second conflict.
      const previousValues = [...(localEdits[field]?.previousValues ?? []), importedValue];
      localEdits[field] = { date, previousValues };
      topic.modifiedDate = date;
    }
  }
  return { ...note, topic, localEdits, conflictingValues: {} };
}
