import { findChild, findChildren, type XmlElement } from '../../xml/xmlTree';
import { convertToGuid } from '../bcfValues';
import type { BcfViewpoint } from '../bcfViewpoint';
import { readVisualization } from './readVisualization';
import type { TopicDirectory } from './topicDirectory';
import { findItems, readGuid, readIndex, readText } from './xmlValues';

interface ViewpointFiles {
  guid: string | null;
  index: number | null;
  visualizationPath: string | null;
  snapshotPath: string | null;
}

function listViewpointFiles(markup: XmlElement, directory: TopicDirectory): ViewpointFiles[] {
  const elements = [
    ...findChildren(markup, 'Viewpoints'),
    ...findItems(findChild(markup, 'Topic'), 'Viewpoints', 'ViewPoint'),
  ];
  if (elements.length > 0) {
    return elements.map((element) => ({
      guid: readGuid(element),
      index: readIndex(element),
      visualizationPath: readText(element, 'Viewpoint'),
      snapshotPath: readText(element, 'Snapshot'),
    }));
  }
  // Some tools rely on the standard file names, and list no viewpoint in the markup.
  const [visualizationPath, snapshotPath] = ['viewpoint.bcfv', 'snapshot.png'].map((path) =>
    directory.hasFile(path) ? path : null,
  );
  return visualizationPath || snapshotPath
    ? [{ guid: null, index: null, visualizationPath, snapshotPath }]
    : [];
}

export async function readViewpoints(
  markup: XmlElement,
  topicGuid: string,
  directory: TopicDirectory,
): Promise<BcfViewpoint[]> {
  const viewpoints: BcfViewpoint[] = [];
  for (const files of listViewpointFiles(markup, directory)) {
    const { visualizationPath, snapshotPath } = files;
    const root = visualizationPath ? await directory.readXml(visualizationPath) : null;
    const snapshot = snapshotPath ? directory.findAttachment(snapshotPath) : null;
    if (visualizationPath && !root) directory.missingPaths.push(visualizationPath);
    if (snapshotPath && !snapshot) directory.missingPaths.push(snapshotPath);
    viewpoints.push({
      guid: files.guid ?? readGuid(root) ?? convertToGuid(`${topicGuid} ${viewpoints.length}`),
      index: files.index,
      visualization: root && readVisualization(root, directory),
      snapshot,
    });
  }
  const getSortKey = ({ index }: BcfViewpoint): number => index ?? Number.MAX_SAFE_INTEGER;
  return viewpoints.sort((first, second) => getSortKey(first) - getSortKey(second));
}
