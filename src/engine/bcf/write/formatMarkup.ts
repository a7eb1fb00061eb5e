/** The element order is that of BCF 2.1's markup.xsd. */
import type {
  BcfComment,
  BcfDocument,
  BcfModelFile,
  BcfReference,
  BcfSnippet,
  BcfTopic,
} from '../bcfTopic';
import { convertToDateTime, convertToIfcGuid } from '../bcfValues';
import type { AddReference } from './archiveLayout';
import { formatElement, formatList, formatValue } from './formatXml';

function isExternal(reference: BcfReference | null): boolean {
  return reference === null || typeof reference === 'string';
}

function formatModelFile(file: BcfModelFile, addReference: AddReference): string {
  const attributes = {
    IfcProject: convertToIfcGuid(file.projectGuid),
    IfcSpatialStructureElement: convertToIfcGuid(file.spatialElementGuid),
    isExternal: isExternal(file.reference),
  };
  return formatElement('File', attributes, [
    formatValue('Filename', file.fileName),
    formatValue('Date', convertToDateTime(file.date)),
    formatValue('Reference', file.reference && addReference(file.reference)),
  ]);
}

function formatSnippet(
  { type, reference, schema }: BcfSnippet,
  addReference: AddReference,
): string {
  return formatElement('BimSnippet', { SnippetType: type, isExternal: isExternal(reference) }, [
    formatValue('Reference', addReference(reference)),
    formatValue('ReferenceSchema', schema),
  ]);
}

function formatDocument(
  { guid, reference, description }: BcfDocument,
  addReference: AddReference,
): string {
  return formatElement('DocumentReference', { Guid: guid, isExternal: isExternal(reference) }, [
    formatValue('ReferencedDocument', reference && addReference(reference)),
    formatValue('Description', description),
  ]);
}

function formatTopic(topic: BcfTopic, addReference: AddReference): string {
  const attributes = { Guid: topic.guid, TopicType: topic.type, TopicStatus: topic.status || null };
  return formatElement('Topic', attributes, [
    ...topic.referenceLinks.map((link) => formatValue('ReferenceLink', link)),
    formatValue('Title', topic.title),
    formatValue('Priority', topic.priority || null),
    formatValue('Index', topic.index),
    ...topic.labels.map((label) => formatValue('Labels', label)),
    formatValue('CreationDate', topic.creationDate),
    formatValue('CreationAuthor', topic.creationAuthor),
    formatValue('ModifiedDate', topic.modifiedDate),
    formatValue('ModifiedAuthor', topic.modifiedAuthor),
    formatValue('DueDate', topic.dueDate),
    formatValue('AssignedTo', topic.assignedTo),
    formatValue('Stage', topic.stage),
    formatValue('Description', topic.description || null),
    topic.snippet ? formatSnippet(topic.snippet, addReference) : '',
    ...topic.documents.map((document) => formatDocument(document, addReference)),
    ...topic.relatedTopicGuids.map((guid) => formatElement('RelatedTopic', { Guid: guid })),
  ]);
}

function formatComment(comment: BcfComment): string {
  return formatElement('Comment', { Guid: comment.guid }, [
    formatValue('Date', comment.date),
    formatValue('Author', comment.author),
    formatValue('Comment', comment.text),
    comment.viewpointGuid ? formatElement('Viewpoint', { Guid: comment.viewpointGuid }) : '',
    formatValue('ModifiedDate', comment.modifiedDate),
    formatValue('ModifiedAuthor', comment.modifiedAuthor),
  ]);
}

export function formatMarkup(
  topic: BcfTopic,
  viewpointElements: string[],
  addReference: AddReference,
): string {
  const modelFiles = topic.modelFiles.map((file) => formatModelFile(file, addReference));
  return formatElement('Markup', {}, [
    formatList('Header', modelFiles),
    formatTopic(topic, addReference),
    ...topic.comments.map(formatComment),
    ...viewpointElements,
  ]);
}
