import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { MAX_BCF_BYTES } from '../../limits';
import {
  CAMERA_POSE_XML,
  createBcf21Files,
  FULL_BCF_30_FILES,
  MARKUP_PATH,
  TOPIC_GUID,
  WALL_GUID,
  zipFiles,
} from '../testing/bcfFixtures';
import { readTestBcf } from '../testing/readTestBcf';

const DIRECTORY_HEADER_SIGNATURE = 'PK\x01\x02';
const CHECKSUM_OFFSET = 16;
const UNPACKED_SIZE_OFFSET = 24;

async function readTestVisualization(visualizationXml: string) {
  const { topic } = await readTestBcf(createBcf21Files(visualizationXml));
  return topic.viewpoints[0].visualization;
}

function replaceInMarkup(text: string, replacement: string) {
  const files = createBcf21Files();
  return { ...files, [MARKUP_PATH]: files[MARKUP_PATH].replace(text, replacement) };
}

function overwriteDirectoryField(offset: number, value: number) {
  const bytes = Buffer.from(zipFiles(createBcf21Files()));
  bytes.writeUInt32LE(value, bytes.lastIndexOf(DIRECTORY_HEADER_SIGNATURE) + offset);
  return bytes;
}

describe('a topic', () => {
  it('of BCF 2.1 has its labels and comments', async () => {
    expect((await readTestBcf(createBcf21Files())).topic).toMatchObject({
      guid: TOPIC_GUID,
      title: 'Cracked wall',
      status: 'Open',
      labels: ['Structure', 'Site'],
      comments: [{ author: 'office@example.com', text: 'How wide is it?' }],
    });
  });

  it('of BCF 3.0 has its labels, comments and documents', async () => {
    expect((await readTestBcf(FULL_BCF_30_FILES)).topic).toMatchObject({
      labels: ['Services'],
      assignedTo: 'site@example.com',
      comments: [{ text: 'See here' }],
      snippet: { reference: { fileName: 'void.json' } },
      documents: [
        { reference: { fileName: 'Detail.pdf' } },
        { reference: 'https://example.com/fire.pdf' },
      ],
      otherAttachments: [{ fileName: 'empty.txt' }],
    });
  });

  it('whose identifier is not a GUID gets the same GUID on every import', async () => {
    const files = replaceInMarkup(TOPIC_GUID, 'issue-17');
    const { topic } = await readTestBcf(files);
    expect(topic.guid).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
    expect((await readTestBcf(files)).topic.guid).toBe(topic.guid);
  });
});

describe('a viewpoint', () => {
  it('has its camera, visibility, colours, lines, planes and bitmaps', async () => {
    const { topic } = await readTestBcf(FULL_BCF_30_FILES);
    expect(topic.viewpoints[0].visualization).toMatchObject({
      camera: { position: [1, -8, 2], projection: { kind: 'orthogonal', viewHeight: 12 } },
      isVisibleByDefault: false,
      exceptions: [{ ifcGuid: WALL_GUID }],
      areSpacesVisible: true,
      coloring: [{ color: 'FF0000' }],
      lines: [{ end: [1, 0, 0] }],
      clippingPlanes: [{ location: [0, 0, 1.2], direction: [0, 0, 1] }],
      bitmaps: [{ format: 'JPG', height: 0.5 }],
    });
  });

  it('without components shows the whole model', async () => {
    expect(await readTestVisualization('')).toMatchObject({ isVisibleByDefault: true });
  });

  it('has no camera when a coordinate is NaN', async () => {
    const pose = CAMERA_POSE_XML.replace('-8', 'NaN');
    expect(
      await readTestVisualization(`<PerspectiveCamera>${pose}</PerspectiveCamera>`),
    ).toMatchObject({ camera: null });
  });

  it('whose snapshot is not in the archive is counted', async () => {
    const { missingFileCount } = await readTestBcf(replaceInMarkup('view.png', 'other.png'));
    expect(missingFileCount).toBe(1);
  });
});

describe('an archive', () => {
  it.each([
    ['zipped again inside a directory', (name: string) => `Notes/${name}`],
    ['with backslashes', (name: string) => name.replace('/', '\\')],
    ['with upper-case names', (name: string) => name.toUpperCase()],
  ])('%s keeps its snapshot', async (_form, renameFile) => {
    const files = Object.entries(createBcf21Files()).map(([name, text]) => [
      renameFile(name),
      text,
    ]);
    const { topic, context } = await readTestBcf(Object.fromEntries(files));
    expect(context.getFileText(topic.viewpoints[0].snapshot?.path ?? '')).toBe('snapshot bytes');
  });

  it.each([
    ['is not a zip', strToU8('Call the engineer.'), 'not a zip'],
    ['is cut short', zipFiles(createBcf21Files()).subarray(0, 400), 'cut short'],
    ['has a damaged entry', overwriteDirectoryField(CHECKSUM_OFFSET, 1), 'damaged'],
    [
      'unpacks to over 200 MB',
      overwriteDirectoryField(UNPACKED_SIZE_OFFSET, MAX_BCF_BYTES),
      '200 MB',
    ],
    ['has no topics', { 'house.ifc': '' }, 'holds no notes'],
    [
      'is BCF 2.0',
      { ...createBcf21Files(), 'bcf.version': '<Version VersionId="2.0"/>' },
      'It is BCF 2.0',
    ],
    ['has malformed XML', replaceInMarkup('</Title>', '</Name>'), 'markup.bcf, line 3'],
    ['has a topic without a GUID', replaceInMarkup(TOPIC_GUID, ''), 'no topic with a GUID'],
  ])('that %s is refused with the cause', async (_fault, content, cause) => {
    await expect(readTestBcf(content)).rejects.toMatchObject({
      message: expect.stringContaining('BCF file'),
      detail: expect.stringContaining(cause),
    });
  });
});
