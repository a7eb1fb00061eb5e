import { getEntryFileName } from '../../archive/archiveEntries';
import type { JobContext, StoredFile } from '../../worker/jobContext';
import { findChild, type XmlElement } from '../../xml/xmlTree';
import { createUnreadableBcfError } from '../bcfErrors';
import type { BcfTopic } from '../bcfTopic';
import { BcfArchive, normalizePath } from './bcfArchive';
import { readTopic, type ArchiveMetadata } from './readTopic';
import { TopicDirectory } from './topicDirectory';
import { findItems, readAttribute, readText } from './xmlValues';

export interface BcfSource {
  file: StoredFile;
  /** Each attachment is written to this path plus a number. It must be unique to the import. */
  attachmentPathPrefix: string;
}

interface BcfContent {
  topics: BcfTopic[];
  /** The viewpoint and snapshot files that the topics name and the archive lacks. */
  missingFileCount: number;
}

const SUPPORTED_VERSION_PATTERN = /^(2\.1|3(\.0)?)(\.\d+)?$/;
/** The share of the progress that reading the XML takes. Extracting attachments takes the rest. */
const XML_PROGRESS_SHARE = 0.5;

async function readMetadata(archive: BcfArchive, rootPath: string): Promise<ArchiveMetadata> {
  const readRootXml = async (fileName: string): Promise<XmlElement | null> => {
    const entry = archive.findEntry(`${rootPath}/${fileName}`);
    return entry && archive.readXml(entry);
  };
  const version = readAttribute(await readRootXml('bcf.version'), 'VersionId');
  if (!version || !SUPPORTED_VERSION_PATTERN.test(version)) {
    const finding = version ? `It is BCF ${version}.` : 'It names no BCF version.';
    throw createUnreadableBcfError(`${finding} Ask for BCF 2.1 or 3.0.`);
  }
  const project = findChild(await readRootXml('project.bcfp'), 'Project');
  const projectId = readAttribute(project, 'ProjectId');
  return {
    project: projectId ? { id: projectId, name: readText(project, 'Name') } : null,
    documents: findItems(await readRootXml('documents.xml'), 'Documents', 'Document'),
    importDate: new Date().toISOString(),
  };
}

/** Reads BCF 2.1 or 3.0. It writes no attachment until all XML has been read. */
export async function readBcf(
  { file, attachmentPathPrefix }: BcfSource,
  context: JobContext,
): Promise<BcfContent> {
  const archive = await BcfArchive.open(file, attachmentPathPrefix, context);
  const directories = archive.entries
    .filter((entry) => getEntryFileName(entry).toLowerCase() === 'markup.bcf')
    .map((entry) => new TopicDirectory(archive, normalizePath(`${entry.name}/..`)));
  if (directories.length === 0) throw createUnreadableBcfError('It holds no notes.');

  // An archive that was unpacked and zipped again has its root in a directory.
  const metadata = await readMetadata(archive, `${directories[0].path}/..`);
  const topics: BcfTopic[] = [];
  for (const directory of directories) {
    topics.push(await readTopic(directory, metadata));
    context.reportProgress((XML_PROGRESS_SHARE * topics.length) / directories.length);
  }
  await archive.extractScheduledEntries((fraction) =>
    context.reportProgress(XML_PROGRESS_SHARE + (1 - XML_PROGRESS_SHARE) * fraction),
  );
  return {
    topics,
    missingFileCount: directories.flatMap(({ missingPaths }) => missingPaths).length,
  };
}
