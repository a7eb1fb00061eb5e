import { formatCount, formatCountOf } from '../../utils/formatNumber';

export const NOTES_TEXT = {
  title: 'Notes',
  note: 'Note',
  addNote: 'Add Note',
  addNoteOn: (name: string): string => `Add a note on ${name}`,
  newNote: 'New Note',
  editNote: 'Edit Note',
  deleteNote: 'Delete Note',
  empty: 'No notes yet.',
  emptyDetail: 'Add one here, in 3D or on any element, or import a BCF file from the office.',
  selectNote: 'Select a note to read it.',
  notFound: 'This note no longer exists.',
  untitled: 'Untitled',

  search: 'Search notes',
  filterTitle: 'Filter Notes',
  anyStatus: 'Any status',
  anyPriority: 'Any priority',
  clearFilter: 'Clear',
  noMatches: 'No note matches.',
  noteCount: (shownCount: number, totalCount: number): string =>
    shownCount === totalCount
      ? formatCountOf(totalCount, 'note')
      : `${formatCount(shownCount)} of ${formatCountOf(totalCount, 'note')}`,

  fields: { title: 'Title', description: 'Description', status: 'Status', priority: 'Priority' },
  notSet: 'Not set',
  noStatus: 'No status',
  priorityBadge: (priority: string): string => `${priority} priority`,
  titleRequired: 'Enter a title.',
  author: 'Your name or email',
  authorHint: 'Signs your notes and comments. You can change it in Settings.',
  authorRequired: 'Enter your name, so the office knows who wrote this.',
  authorSetting: 'Author of notes',
  authorSettingHint: 'Signs your new notes and comments, also in the BCF files that you export.',
  discardNote: 'Discard this note?',
  discardChanges: 'Discard your edit?',
  saved: 'Note saved',
  savedWithoutSnapshot: 'It has no snapshot.',

  snapshot: 'Snapshot',
  takingSnapshot: 'Taking the snapshot',
  noSnapshot: 'This note will have no snapshot.',
  noShapes: 'The model has no shapes.',
  viewpoint: (viewpointNumber: number): string => `View ${viewpointNumber}`,
  showCommentView: 'Show Its View',

  elements: 'Elements',
  noElements: 'No elements are attached.',
  chooseElements: 'Choose Elements',
  searchElements: 'Search elements',
  selectedCount: (count: number): string => `${formatCount(count)} selected`,
  listAllElements: (count: number): string => `List All ${formatCount(count)}`,
  missingElements: (count: number): string =>
    `${formatCountOf(count, 'element is', 'elements are')} not in this model.`,

  facts: {
    created: 'Created',
    modified: 'Changed',
    type: 'Type',
    assignedTo: 'Assigned to',
    dueDate: 'Due',
    stage: 'Stage',
    labels: 'Labels',
  },

  comments: 'Comments',
  comment: 'Comment',
  commentCount: (count: number): string => formatCountOf(count, 'comment'),
  addComment: 'Add Comment',
  commentRequired: 'Write a comment first.',

  deleteTitle: 'Delete this note?',
  deleteMessage: (title: string): string =>
    `“${title}” and its comments will be deleted from this device.`,
  delete: 'Delete',
  deleted: 'Note deleted',

  conflictBadge: 'Needs review',
  conflictTitle: 'An imported file disagrees with your edit. It says:',
  keepLocal: 'Keep Mine',
  useImported: 'Use Theirs',

  importBcf: 'Import BCF',
  importing: 'Importing notes',
  exportBcf: (count: number): string => `Export ${formatCountOf(count, 'note')} as BCF`,
  added: (count: number): string => `${formatCountOf(count, 'note')} added`,
  updated: (count: number): string => `${formatCountOf(count, 'note')} updated`,
  nothingNew: 'No new notes or comments',
  conflicts: (count: number): string =>
    `Your edits were kept. ${formatCountOf(count, 'note needs', 'notes need')} review.`,
  missingFiles: (count: number): string =>
    `${formatCountOf(count, 'snapshot or view is', 'snapshots or views are')} missing from the file.`,
} as const;
