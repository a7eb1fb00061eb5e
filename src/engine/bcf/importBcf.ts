import type { JobContext } from '../worker/jobContext';
import { EDITABLE_FIELDS } from './bcfTopic';
import { mergeTopic } from './mergeTopic';
import { createNote, type Note } from './note';
import { readBcf, type BcfSource } from './read/readBcf';
import { requestNotes } from './requestNotes';

export interface BcfImportSummary {
  addedCount: number;
  updatedCount: number;
  /** The notes with an imported value that conflicts with a local edit. */
  conflictCount: number;
  missingFileCount: number;
}

interface BcfImportResult {
  summary: BcfImportSummary;
  /** A JSON array of the notes to save, which the host passes to SQLite without parsing it. */
  notesJson: string;
}

/** Leaves out attachments, whose stored paths differ with each import. */
function serializeContent({ topic }: Note): string {
  const { modifiedDate, type, assignedTo, dueDate, stage, labels } = topic;
  return JSON.stringify([
    EDITABLE_FIELDS.map((field) => topic[field]),
    [modifiedDate, type, assignedTo, dueDate, stage, labels],
    topic.comments.map(({ text }) => text),
    topic.viewpoints.length,
    topic.documents.length,
  ]);
}

/** Reads a BCF file, and merges its topics into the notes of the row source "notes". */
export async function importBcf(source: BcfSource, context: JobContext): Promise<BcfImportResult> {
  const { topics, missingFileCount } = await readBcf(source, context);
  const storedNotes = new Map(
    (await requestNotes(context)).map((note) => [note.topic.guid.toLowerCase(), note]),
  );

  const mergedNotes = new Map<string, Note>();
  for (const topic of topics) {
    const key = topic.guid.toLowerCase();
    const note = mergedNotes.get(key) ?? storedNotes.get(key) ?? createNote(topic);
    mergedNotes.set(key, mergeTopic(note, topic));
  }

  const summary = { addedCount: 0, updatedCount: 0, conflictCount: 0, missingFileCount };
  for (const [key, note] of mergedNotes) {
    const storedNote = storedNotes.get(key);
    if (!storedNote) summary.addedCount++;
    else if (serializeContent(note) !== serializeContent(storedNote)) summary.updatedCount++;
    if (Object.keys(note.conflictingValues).length > 0) summary.conflictCount++;
  }
  return { summary, notesJson: JSON.stringify([...mergedNotes.values()]) };
}
