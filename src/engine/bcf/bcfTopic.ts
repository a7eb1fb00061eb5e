/** A topic in a form that is common to BCF 2.1 and 3.0. Every date is an xs:dateTime. */
import type { StoredFile } from '../worker/jobContext';
import type { BcfViewpoint } from './bcfViewpoint';

/** A file that travels in the archive. */
export interface BcfAttachment extends StoredFile {
  fileName: string;
  /** True for a file outside the topic's directory, which other topics can reference too. */
  isShared: boolean;
}

/** A string is the URL or path of a file that is not in the archive. */
export type BcfReference = BcfAttachment | string;

export interface BcfComment {
  guid: string;
  date: string;
  author: string;
  text: string;
  viewpointGuid: string | null;
  modifiedDate: string | null;
  modifiedAuthor: string | null;
}

export interface BcfModelFile {
  projectGuid: string | null;
  spatialElementGuid: string | null;
  fileName: string | null;
  date: string | null;
  reference: BcfReference | null;
}

export interface BcfSnippet {
  type: string;
  reference: BcfReference;
  schema: string;
}

export interface BcfDocument {
  guid: string | null;
  reference: BcfReference | null;
  description: string | null;
}

export const EDITABLE_FIELDS = ['title', 'description', 'status', 'priority'] as const;

export type EditableField = (typeof EDITABLE_FIELDS)[number];

/** An unset field is the empty string. */
export type EditableValues = Record<EditableField, string>;

export interface BcfTopic extends EditableValues {
  guid: string;
  type: string | null;
  creationDate: string;
  creationAuthor: string;
  modifiedDate: string | null;
  modifiedAuthor: string | null;
  dueDate: string | null;
  assignedTo: string | null;
  stage: string | null;
  index: number | null;
  labels: string[];
  referenceLinks: string[];
  relatedTopicGuids: string[];
  project: { id: string; name: string | null } | null;
  modelFiles: BcfModelFile[];
  snippet: BcfSnippet | null;
  documents: BcfDocument[];
  comments: BcfComment[];
  viewpoints: BcfViewpoint[];
  /** The files in the topic's directory that nothing references. */
  otherAttachments: BcfAttachment[];
}

// BCF leaves both lists to each project, so an imported topic can have any other value.
export const STANDARD_STATUSES = ['Open', 'In Progress', 'Resolved', 'Closed'];
export const STANDARD_PRIORITIES = ['Low', 'Normal', 'High', 'Critical'];

/** A snapshot is a JPEG or a PNG. */
export function isJpeg({ fileName }: BcfAttachment): boolean {
  return /\.jpe?g$/i.test(fileName);
}
