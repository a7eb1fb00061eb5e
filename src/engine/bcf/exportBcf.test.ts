import { expect, it } from 'vitest';
import { MemoryJobContext } from '../testing/memoryJobContext';
import type { BcfTopic } from './bcfTopic';
import { exportBcf } from './exportBcf';
import { createNote } from './note';
import {
  CAMERA_POSE_XML,
  createBcf21Files,
  createTestGuid,
  createTestTopic,
  FULL_BCF_30_FILES,
  TOPIC_GUID,
  unzipFiles,
  WALL_GUID,
} from './testing/bcfFixtures';
import { readTestBcf } from './testing/readTestBcf';

async function exportTopics(topics: BcfTopic[], context = new MemoryJobContext()) {
  context.rowSources.set('notes', [JSON.stringify(topics.map(createNote))]);
  await exportBcf({ outputPath: 'export.bcf' }, context);
  return context.getFileBytes('export.bcf');
}

async function exportVisualization(visualizationXml: string, { isXray } = { isXray: false }) {
  const { topic, context } = await readTestBcf(createBcf21Files(visualizationXml));
  Object.assign(topic.viewpoints[0].visualization ?? {}, { isXray });
  return unzipFiles(await exportTopics([topic], context))[`${TOPIC_GUID}/viewpoint.bcfv`];
}

function formatSelection(ifcGuid: string) {
  return `<Components><Selection><Component IfcGuid="${ifcGuid}"/></Selection></Components>`;
}

it('a BCF 3.0 topic is the same after a round trip through 2.1', async () => {
  const { topic, context } = await readTestBcf(FULL_BCF_30_FILES);
  expect((await readTestBcf(await exportTopics([topic], context))).topic).toEqual(topic);
});

it('every attachment is exported with its content', async () => {
  const { topic, context } = await readTestBcf(FULL_BCF_30_FILES);
  expect(unzipFiles(await exportTopics([topic], context))).toMatchObject({
    'House.ifc': 'model bytes',
    'Detail.pdf': 'document bytes',
    [`${TOPIC_GUID}/snapshot-${createTestGuid(8)}.jpg`]: 'photo bytes',
    [`${TOPIC_GUID}/arrow.jpg`]: 'bitmap bytes',
    [`${TOPIC_GUID}/void.json`]: 'snippet bytes',
    [`${TOPIC_GUID}/empty.txt`]: '',
  });
});

it('markup characters in a note stay text', async () => {
  const text = 'Tür <b> & "sill" ]]>\n壁 </Title>';
  const fields = { title: text, description: text, status: text };
  const { topic } = await readTestBcf(await exportTopics([createTestTopic(fields)]));
  expect(topic).toMatchObject(fields);
});

it.each(['Detail.pdf', 'bcf.version', '../markup.bcf'])(
  'two documents named %s both keep their content',
  async (fileName) => {
    const context = new MemoryJobContext();
    const documents = ['first', 'second'].map((text) => ({
      guid: null,
      description: null,
      reference: { ...context.addFile(text, text), fileName, isShared: true },
    }));
    const { topic } = await readTestBcf(
      await exportTopics([createTestTopic({ documents })], context),
    );
    expect(topic.documents).toMatchObject([
      { reference: { sizeBytes: 'first'.length } },
      { reference: { sizeBytes: 'second'.length } },
    ]);
  },
);

it('a field of view is limited to the range that BCF 2.1 allows', async () => {
  const camera = `<PerspectiveCamera>${CAMERA_POSE_XML}<FieldOfView>90</FieldOfView></PerspectiveCamera>`;
  expect(await exportVisualization(camera)).toContain('<FieldOfView>60</FieldOfView>');
});

it('empty lists are left out, as BCF 2.1 requires', async () => {
  expect(await exportVisualization('')).not.toMatch(/Selection|Exceptions|Coloring|Lines/);
});

it('a malformed element GUID is written as the tool’s own id', async () => {
  expect(await exportVisualization(formatSelection('wall-1'))).toContain(
    '<Component>\n<AuthoringToolId>wall-1<',
  );
});

it('an X-ray view isolates its selection', async () => {
  expect(await exportVisualization(formatSelection(WALL_GUID), { isXray: true })).toContain(
    `<Visibility DefaultVisibility="false">\n<Exceptions>\n<Component IfcGuid="${WALL_GUID}"/>`,
  );
});
