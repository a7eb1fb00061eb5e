import { findChild, findChildren, type XmlElement } from '../../xml/xmlTree';
import { createUnreadableBcfError } from '../bcfErrors';
import type { BcfComment, BcfDocument, BcfModelFile, BcfSnippet, BcfTopic } from '../bcfTopic';
import { convertToGuid } from '../bcfValues';
import { readViewpoints } from './readViewpoints';
import type { TopicDirectory } from './topicDirectory';
import { findItems, readAttribute, readDate, readGuid, readIndex, readText } from './xmlValues';

/** What the files at the archive's root say of all topics. */
export interface ArchiveMetadata {
  project: BcfTopic['project'];
  /** The Document elements of BCF 3.0's documents.xml. */
  documents: XmlElement[];
  /** Replaces a required date that a topic omits. */
  importDate: string;
}

function listTexts(elements: XmlElement[]): string[] {
  return elements.map(({ text }) => text.trim()).filter(Boolean);
}

function readModelFile(file: XmlElement, directory: TopicDirectory): BcfModelFile {
  return {
    projectGuid: readAttribute(file, 'IfcProject'),
    spatialElementGuid: readAttribute(file, 'IfcSpatialStructureElement'),
    fileName: readText(file, 'Filename'),
    date: readDate(file, 'Date'),
    reference: directory.resolveReference(readText(file, 'Reference')),
  };
}

function readSnippet(snippet: XmlElement, directory: TopicDirectory): BcfSnippet {
  return {
    type: readAttribute(snippet, 'SnippetType') ?? '',
    reference: directory.resolveReference(readText(snippet, 'Reference')) ?? '',
    schema: readText(snippet, 'ReferenceSchema') ?? '',
  };
}

function readDocument(
  element: XmlElement,
  directory: TopicDirectory,
  { documents }: ArchiveMetadata,
): BcfDocument {
  const guid = readGuid(element);
  const description = readText(element, 'Description');
  const documentGuid = readText(element, 'DocumentGuid')?.toLowerCase();
  if (!documentGuid) {
    const target = readText(element, 'ReferencedDocument') ?? readText(element, 'Url');
    return { guid, description, reference: directory.resolveReference(target) };
  }
  // BCF 3.0 stores a document under its GUID, and its file name in documents.xml.
  const listing =
    documents.find((document) => readGuid(document)?.toLowerCase() === documentGuid) ?? null;
  const attachment = directory.findAttachment(`../documents/${documentGuid}`);
  return {
    guid,
    description: description ?? readText(listing, 'Description'),
    reference: attachment && {
      ...attachment,
      fileName: readText(listing, 'Filename') ?? attachment.fileName,
    },
  };
}

function readComment(comment: XmlElement, defaultDate: string): BcfComment {
  const date = readDate(comment, 'Date');
  const author = readText(comment, 'Author') ?? '';
  const text = readText(comment, 'Comment') ?? '';
  return {
    guid: readGuid(comment) ?? convertToGuid([date, author, text].join('\n')),
    date: date ?? defaultDate,
    author,
    text,
    viewpointGuid: readGuid(findChild(comment, 'Viewpoint')),
    modifiedDate: readDate(comment, 'ModifiedDate'),
    modifiedAuthor: readText(comment, 'ModifiedAuthor'),
  };
}

export async function readTopic(
  directory: TopicDirectory,
  metadata: ArchiveMetadata,
): Promise<BcfTopic> {
  const markup = await directory.readXml('markup.bcf');
  const topic = findChild(markup, 'Topic');
  const guid = readGuid(topic);
  if (!markup || !guid)
    throw createUnreadableBcfError(`${directory.path}/markup.bcf has no topic with a GUID.`);

  const modifiedDate = readDate(topic, 'ModifiedDate');
  const creationDate = readDate(topic, 'CreationDate') ?? modifiedDate ?? metadata.importDate;
  const snippet = findChild(topic, 'BimSnippet');
  // In BCF 2.1 each Labels element is a label, and the comments follow the topic.
  const labels = [...findChildren(topic, 'Labels'), ...findItems(topic, 'Labels', 'Label')];
  const comments = [...findChildren(markup, 'Comment'), ...findItems(topic, 'Comments', 'Comment')];
  const modelFiles = findItems(findChild(markup, 'Header'), 'Files', 'File');
  const documents = findItems(topic, 'DocumentReferences', 'DocumentReference');
  const relatedTopics = findItems(topic, 'RelatedTopics', 'RelatedTopic');
  return {
    guid,
    title: readText(topic, 'Title') ?? '',
    description: readText(topic, 'Description') ?? '',
    status: readAttribute(topic, 'TopicStatus') ?? '',
    priority: readText(topic, 'Priority') ?? '',
    type: readAttribute(topic, 'TopicType'),
    creationDate,
    creationAuthor: readText(topic, 'CreationAuthor') ?? '',
    modifiedDate,
    modifiedAuthor: readText(topic, 'ModifiedAuthor'),
    dueDate: readDate(topic, 'DueDate'),
    assignedTo: readText(topic, 'AssignedTo'),
    stage: readText(topic, 'Stage'),
    index: readIndex(topic),
    labels: listTexts(labels),
    referenceLinks: listTexts(findItems(topic, 'ReferenceLinks', 'ReferenceLink')),
    relatedTopicGuids: relatedTopics.flatMap((related) => readGuid(related) ?? []),
    project: metadata.project,
    modelFiles: modelFiles.map((file) => readModelFile(file, directory)),
    snippet: snippet && readSnippet(snippet, directory),
    documents: documents.map((document) => readDocument(document, directory, metadata)),
    comments: comments.map((comment) => readComment(comment, creationDate)),
    viewpoints: await readViewpoints(markup, guid, directory),
    // Last, once every reference has been resolved.
    otherAttachments: directory.listUnreferencedAttachments(),
  };
}
