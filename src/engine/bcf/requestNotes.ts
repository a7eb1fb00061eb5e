import { readRowPages } from '../export/rowPages';
import type { JobContext } from '../worker/jobContext';
import type { Note } from './note';

/** Reads every page of the row source "notes". */
export async function requestNotes(context: JobContext): Promise<Note[]> {
  const notes: Note[] = [];
  for await (const page of readRowPages<Note>(context, 'notes')) notes.push(...page);
  return notes;
}
