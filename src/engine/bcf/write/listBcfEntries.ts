import { isJpeg, STANDARD_PRIORITIES, STANDARD_STATUSES, type BcfTopic } from '../bcfTopic';
import { ArchiveLayout, type AddReference, type OutputEntry } from './archiveLayout';
import { formatMarkup } from './formatMarkup';
import { formatVisualization } from './formatVisualization';
import { formatElement, formatValue } from './formatXml';

const BCF_VERSION = '2.1';
const EXTENSION_SCHEMA_NAME = 'extensions.xsd';

function formatProject(topics: BcfTopic[]): string {
  const project = topics.find((topic) => topic.project)?.project;
  return formatElement('ProjectExtension', {}, [
    project
      ? formatElement('Project', { ProjectId: project.id }, [formatValue('Name', project.name)])
      : '',
    formatValue('ExtensionSchema', EXTENSION_SCHEMA_NAME),
  ]);
}

function formatEnumeration(typeName: string, values: (string | null)[]): string {
  const items = [...new Set(values)]
    .filter((value) => value !== null)
    .map((value) => formatElement('xs:enumeration', { value }));
  return formatElement('xs:simpleType', { name: typeName }, [
    formatElement('xs:restriction', { base: typeName }, items),
  ]);
}

/** Declares the values in use, which a receiving tool maps to its own statuses and priorities. */
function formatExtensionSchema(topics: BcfTopic[]): string {
  const userIds = topics.flatMap((topic) => [
    topic.creationAuthor,
    topic.modifiedAuthor,
    topic.assignedTo,
    ...topic.comments.flatMap((comment) => [comment.author, comment.modifiedAuthor]),
  ]);
  const valuesByType = {
    TopicType: topics.map(({ type }) => type),
    TopicStatus: topics.map(({ status }) => status || null),
    TopicLabel: topics.flatMap(({ labels }) => labels),
    Priority: topics.map(({ priority }) => priority || null),
    UserIdType: userIds,
    Stage: topics.map(({ stage }) => stage),
  };
  // A recipient can choose only declared statuses, and must be able to close a topic.
  valuesByType.TopicStatus.push(...STANDARD_STATUSES);
  valuesByType.Priority.push(...STANDARD_PRIORITIES);
  const types = Object.entries(valuesByType).map(([name, values]) =>
    formatEnumeration(name, values),
  );
  return formatElement('xs:schema', { 'xmlns:xs': 'http://www.w3.org/2001/XMLSchema' }, [
    formatElement('xs:redefine', { schemaLocation: 'markup.xsd' }, types),
  ]);
}

function addTopic(layout: ArchiveLayout, topic: BcfTopic): void {
  const addReference: AddReference = (reference) =>
    typeof reference === 'string' ? reference : layout.addAttachment(topic.guid, reference);

  const viewpointElements = topic.viewpoints.map((viewpoint, viewpointIndex) => {
    const { guid, visualization, snapshot } = viewpoint;
    // BCF 2.1 requires one viewpoint with the file names viewpoint.bcfv and snapshot.png.
    const suffix = viewpointIndex === 0 ? '' : `-${guid}`;
    const visualizationName = `viewpoint${suffix}.bcfv`;
    const snapshotName = `snapshot${suffix}.${snapshot && isJpeg(snapshot) ? 'jpg' : 'png'}`;
    if (visualization) {
      layout.addXml(
        `${topic.guid}/${visualizationName}`,
        formatVisualization(guid, visualization, addReference),
      );
    }
    return formatElement('Viewpoints', { Guid: guid }, [
      formatValue('Viewpoint', visualization && visualizationName),
      formatValue(
        'Snapshot',
        snapshot && addReference({ ...snapshot, fileName: snapshotName, isShared: false }),
      ),
      formatValue('Index', viewpoint.index),
    ]);
  });
  layout.addXml(`${topic.guid}/markup.bcf`, formatMarkup(topic, viewpointElements, addReference));
  topic.otherAttachments.forEach(addReference);
}

/** The entries of a BCF 2.1 archive that holds `topics`. */
export function listBcfEntries(topics: BcfTopic[]): OutputEntry[] {
  const layout = new ArchiveLayout();
  layout.addXml(
    'bcf.version',
    formatElement('Version', { VersionId: BCF_VERSION }, [
      formatValue('DetailedVersion', BCF_VERSION),
    ]),
  );
  layout.addXml('project.bcfp', formatProject(topics));
  layout.addXml(EXTENSION_SCHEMA_NAME, formatExtensionSchema(topics));
  for (const topic of topics) addTopic(layout, topic);
  return layout.listEntries();
}
