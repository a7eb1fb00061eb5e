import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { BcfTopic } from '../bcfTopic';
import { createTopic } from '../createTopic';

export type ArchiveFiles = Record<string, string>;

export function createTestGuid(serialNumber: number) {
  return `00000000-0000-4000-a000-${String(serialNumber).padStart(12, '0')}`;
}

export const TOPIC_GUID = createTestGuid(1);
export const WALL_GUID = '0Wall00000000000000000';
export const MARKUP_PATH = `${TOPIC_GUID}/markup.bcf`;

export function createTestTopic(fields: Partial<BcfTopic> = {}) {
  return createTopic({
    guid: TOPIC_GUID,
    title: 'Cracked wall',
    status: 'Open',
    creationDate: '2026-03-01T09:00:00Z',
    creationAuthor: 'site@example.com',
    ...fields,
  });
}

export function zipFiles(files: ArchiveFiles) {
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
  );
}

export function unzipFiles(bytes: Uint8Array): ArchiveFiles {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [name, strFromU8(content)]),
  );
}

function formatPoint(name: string, x: number, y: number, z: number) {
  return `<${name}><X>${x}</X><Y>${y}</Y><Z>${z}</Z></${name}>`;
}

export const CAMERA_POSE_XML =
  formatPoint('CameraViewPoint', 1, -8, 2) +
  formatPoint('CameraDirection', 0, 1, 0) +
  formatPoint('CameraUpVector', 0, 0, 1);

/** One BCF 2.1 topic. `visualizationXml` is the content of its viewpoint. */
export function createBcf21Files(visualizationXml = ''): ArchiveFiles {
  return {
    'bcf.version': '<Version VersionId="2.1"/>',
    [MARKUP_PATH]: `<Markup>
      <Topic Guid="${TOPIC_GUID}" TopicStatus="Open">
        <Title>Cracked wall</Title><Labels>Structure</Labels><Labels>Site</Labels>
        <CreationDate>2026-03-01T09:00:00Z</CreationDate>
        <CreationAuthor>office@example.com</CreationAuthor>
      </Topic>
      <Comment Guid="${createTestGuid(2)}">
        <Date>2026-03-01T10:00:00Z</Date><Author>office@example.com</Author>
        <Comment>How wide is it?</Comment>
      </Comment>
      <Viewpoints Guid="${createTestGuid(3)}">
        <Viewpoint>view.bcfv</Viewpoint><Snapshot>view.png</Snapshot>
      </Viewpoints>
    </Markup>`,
    [`${TOPIC_GUID}/view.bcfv`]: `<VisualizationInfo>${visualizationXml}</VisualizationInfo>`,
    [`${TOPIC_GUID}/view.png`]: 'snapshot bytes',
  };
}

const FULL_MARKUP = `<Markup>
  <Header><Files><File IfcProject="0Project00000000000000" IsExternal="false">
    <Filename>House.ifc</Filename><Date>2026-02-01T08:00:00Z</Date>
    <Reference>../House.ifc</Reference>
  </File></Files></Header>
  <Topic Guid="${TOPIC_GUID}" TopicType="Clash" TopicStatus="IN_PROGRESS">
    <ReferenceLinks><ReferenceLink>https://example.com/7</ReferenceLink></ReferenceLinks>
    <Title>Duct meets wall</Title><Priority>HIGH</Priority><Index>4</Index>
    <Labels><Label>Services</Label></Labels>
    <CreationDate>2026-03-01T09:00:00+01:00</CreationDate>
    <CreationAuthor>office@example.com</CreationAuthor>
    <DueDate>2026-04-01T00:00:00Z</DueDate><AssignedTo>site@example.com</AssignedTo>
    <Stage>Shell</Stage><Description>No opening</Description>
    <BimSnippet SnippetType="JSON">
      <Reference>void.json</Reference><ReferenceSchema>https://example.com/void</ReferenceSchema>
    </BimSnippet>
    <DocumentReferences>
      <DocumentReference Guid="${createTestGuid(4)}">
        <DocumentGuid>${createTestGuid(5)}</DocumentGuid>
      </DocumentReference>
      <DocumentReference Guid="${createTestGuid(6)}">
        <Url>https://example.com/fire.pdf</Url>
      </DocumentReference>
    </DocumentReferences>
    <RelatedTopics><RelatedTopic Guid="${createTestGuid(7)}"/></RelatedTopics>
    <Comments><Comment Guid="${createTestGuid(2)}">
      <Date>2026-03-01T10:00:00Z</Date><Author>office@example.com</Author>
      <Comment>See here</Comment><Viewpoint Guid="${createTestGuid(8)}"/>
    </Comment></Comments>
    <Viewpoints>
      <ViewPoint Guid="${createTestGuid(3)}"><Viewpoint>plan.bcfv</Viewpoint></ViewPoint>
      <ViewPoint Guid="${createTestGuid(8)}">
        <Snapshot>snapshot-${createTestGuid(8)}.jpg</Snapshot>
      </ViewPoint>
    </Viewpoints>
  </Topic>
</Markup>`;

const WALL_COMPONENT = `<Component IfcGuid="${WALL_GUID}"/>`;

const FULL_VISUALIZATION = `<VisualizationInfo>
  <Components>
    <Selection><Component><AuthoringToolId>4711</AuthoringToolId></Component></Selection>
    <Visibility>
      <ViewSetupHints SpacesVisible="true"/><Exceptions>${WALL_COMPONENT}</Exceptions>
    </Visibility>
    <Coloring><Color Color="ff0000"><Components>${WALL_COMPONENT}</Components></Color></Coloring>
  </Components>
  <OrthogonalCamera>${CAMERA_POSE_XML}<ViewToWorldScale>12</ViewToWorldScale></OrthogonalCamera>
  <Lines><Line>${formatPoint('StartPoint', 0, 0, 0)}${formatPoint('EndPoint', 1, 0, 0)}</Line></Lines>
  <ClippingPlanes><ClippingPlane>
    ${formatPoint('Location', 0, 0, 1.2)}${formatPoint('Direction', 0, 0, 1)}
  </ClippingPlane></ClippingPlanes>
  <Bitmaps><Bitmap>
    <Format>jpg</Format><Reference>arrow.jpg</Reference>${formatPoint('Location', 0, 0, 1)}
    ${formatPoint('Normal', 0, 1, 0)}${formatPoint('Up', 0, 0, 1)}<Height>0.5</Height>
  </Bitmap></Bitmaps>
</VisualizationInfo>`;

/** One BCF 3.0 topic with every kind of content. */
export const FULL_BCF_30_FILES: ArchiveFiles = {
  'bcf.version': '<Version VersionId="3.0"/>',
  'project.bcfp': '<ProjectInfo><Project ProjectId="P1"><Name>House</Name></Project></ProjectInfo>',
  'documents.xml': `<DocumentInfo><Documents><Document Guid="${createTestGuid(5)}">
    <Filename>Detail.pdf</Filename></Document></Documents></DocumentInfo>`,
  [`Documents/${createTestGuid(5)}`]: 'document bytes',
  'House.ifc': 'model bytes',
  [MARKUP_PATH]: FULL_MARKUP,
  [`${TOPIC_GUID}/plan.bcfv`]: FULL_VISUALIZATION,
  [`${TOPIC_GUID}/snapshot-${createTestGuid(8)}.jpg`]: 'photo bytes',
  [`${TOPIC_GUID}/arrow.jpg`]: 'bitmap bytes',
  [`${TOPIC_GUID}/void.json`]: 'snippet bytes',
  [`${TOPIC_GUID}/empty.txt`]: '',
};
