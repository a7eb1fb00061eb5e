import { describe, expect, it } from 'vitest';
import type { BcfComment, BcfTopic } from './bcfTopic';
import { mergeTopic } from './mergeTopic';
import { createNote, editNote, resolveConflicts, type Note } from './note';
import { createTestGuid, createTestTopic } from './testing/bcfFixtures';

function getDate(day: number) {
  return `2026-03-0${day}T12:00:00Z`;
}

function createComment(
  serialNumber: number,
  text: string,
  modifiedDate: string | null = null,
): BcfComment {
  return {
    guid: createTestGuid(serialNumber),
    date: getDate(1),
    author: '',
    text,
    viewpointGuid: null,
    modifiedDate,
    modifiedAuthor: null,
  };
}

function importCopy(note: Note, day: number, fields: Partial<BcfTopic>) {
  return mergeTopic(note, createTestTopic({ modifiedDate: getDate(day), ...fields }));
}

function getStatuses({ topic, conflictingValues }: Note) {
  return { current: topic.status, conflicting: conflictingValues.status };
}

const OPEN_NOTE = createNote(createTestTopic());
const RESOLVED_NOTE = editNote(OPEN_NOTE, { status: 'Resolved' }, 'site@example.com', getDate(3));
const EXPORTED_NOTE = { ...RESOLVED_NOTE, exportDate: getDate(4) };

describe('a field that was not edited', () => {
  it('takes the imported value', () => {
    expect(importCopy(RESOLVED_NOTE, 2, { priority: 'High' }).topic.priority).toBe('High');
  });

  it('ignores a copy that is older than an earlier import', () => {
    const closedNote = importCopy(OPEN_NOTE, 5, { status: 'Closed' });
    expect(importCopy(closedNote, 2, { status: 'Open' }).topic.status).toBe('Closed');
  });
});

describe('an edit that was not exported', () => {
  it('outlives a newer copy with the previous value', () => {
    expect(getStatuses(importCopy(RESOLVED_NOTE, 5, { status: 'Open' }))).toEqual({
      current: 'Resolved',
    });
  });

  it('conflicts with another new value', () => {
    expect(getStatuses(importCopy(RESOLVED_NOTE, 5, { status: 'Closed' }))).toEqual({
      current: 'Resolved',
      conflicting: 'Closed',
    });
  });
});

describe('an exported edit', () => {
  it('is replaced by a reply with a new value', () => {
    expect(getStatuses(importCopy(EXPORTED_NOTE, 5, { status: 'Closed' }))).toEqual({
      current: 'Closed',
    });
  });

  it('conflicts with a reply that reverts it', () => {
    expect(getStatuses(importCopy(EXPORTED_NOTE, 5, { status: 'Open' }))).toEqual({
      current: 'Resolved',
      conflicting: 'Open',
    });
  });

  it('can be reverted once an import has confirmed it', () => {
    const confirmedNote = importCopy(EXPORTED_NOTE, 5, { status: 'Resolved' });
    expect(getStatuses(importCopy(confirmedNote, 6, { status: 'Open' }))).toEqual({
      current: 'Open',
    });
  });
});

describe('a resolved conflict', () => {
  it.each([
    ['local', 'Resolved'],
    ['imported', 'Closed'],
  ] as const)(
    'keeps the %s value when the same file is imported again',
    (choice, expectedStatus) => {
      const conflictedNote = importCopy(RESOLVED_NOTE, 5, { status: 'Closed' });
      const note = resolveConflicts(conflictedNote, choice, getDate(6));
      expect(getStatuses(importCopy(note, 5, { status: 'Closed' }))).toEqual({
        current: expectedStatus,
      });
    },
  );
});

describe('comments', () => {
  const note = createNote(createTestTopic({ comments: [createComment(1, '2 mm')] }));
  const mergeComment = (comment: BcfComment) =>
    importCopy(note, 2, { comments: [comment] }).topic.comments.map(({ text }) => text);

  it('from both sides are kept', () => {
    expect(mergeComment(createComment(2, 'Fill it'))).toEqual(['2 mm', 'Fill it']);
  });

  it('match by GUID in any letter case', () => {
    expect(
      mergeComment({ ...createComment(1, '2 mm'), guid: createTestGuid(1).toUpperCase() }),
    ).toEqual(['2 mm']);
  });

  it('take a later correction', () => {
    expect(mergeComment(createComment(1, '3 mm', getDate(2)))).toEqual(['3 mm']);
  });
});
