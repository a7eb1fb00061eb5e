import { findChild, findChildren, type XmlElement } from '../../xml/xmlTree';
import type { BcfBitmap, BcfCamera, BcfComponent, BcfVisualization } from '../bcfViewpoint';
import type { TopicDirectory } from './topicDirectory';
import {
  findItems,
  readAttribute,
  readBoolean,
  readNumber,
  readPoint,
  readText,
} from './xmlValues';

const DEFAULT_FIELD_OF_VIEW = 60;
const COLOR_PATTERN = /^#?([\dA-F]{6}|[\dA-F]{8})$/;

function readComponents(parent: XmlElement | null): BcfComponent[] {
  return findItems(parent, 'Components', 'Component').map((component) => ({
    ifcGuid: readAttribute(component, 'IfcGuid') ?? undefined,
    originatingSystem: readText(component, 'OriginatingSystem') ?? undefined,
    authoringToolId: readText(component, 'AuthoringToolId') ?? undefined,
  }));
}

function readProjection(camera: XmlElement): BcfCamera['projection'] | null {
  if (camera.name === 'OrthogonalCamera') {
    const viewHeight = readNumber(camera, 'ViewToWorldScale') ?? 0;
    return viewHeight > 0 ? { kind: 'orthogonal', viewHeight } : null;
  }
  const angle = readNumber(camera, 'FieldOfView') ?? 0;
  return {
    kind: 'perspective',
    fieldOfView: angle > 0 && angle < 180 ? angle : DEFAULT_FIELD_OF_VIEW,
  };
}

/** Null also for the zero or NaN vectors that some tools write for a view of a 2D sheet. */
function readCamera(root: XmlElement): BcfCamera | null {
  const camera = findChild(root, 'PerspectiveCamera') ?? findChild(root, 'OrthogonalCamera');
  const position = readPoint(camera, 'CameraViewPoint');
  const direction = readPoint(camera, 'CameraDirection');
  const up = readPoint(camera, 'CameraUpVector');
  const projection = camera && readProjection(camera);
  if (!position || !direction || !up || !projection) return null;
  return Math.hypot(...direction) > 0 && Math.hypot(...up) > 0
    ? { position, direction, up, projection }
    : null;
}

function readColoring(coloring: XmlElement | null): BcfVisualization['coloring'] {
  return findChildren(coloring, 'Color').flatMap((element) => {
    const color = readAttribute(element, 'Color')?.toUpperCase().match(COLOR_PATTERN)?.[1];
    const components = readComponents(element);
    return color && components.length > 0 ? { color, components } : [];
  });
}

function readBitmap(bitmap: XmlElement, directory: TopicDirectory): BcfBitmap | null {
  const reference = directory.resolveReference(readText(bitmap, 'Reference'));
  const location = readPoint(bitmap, 'Location');
  const normal = readPoint(bitmap, 'Normal');
  const up = readPoint(bitmap, 'Up');
  const height = readNumber(bitmap, 'Height');
  if (!reference || !location || !normal || !up || height === null) return null;
  // BCF 2.1 names the format element Bitmap, like its parent.
  const formatName = readText(bitmap, 'Format') ?? readText(bitmap, 'Bitmap');
  const format = formatName?.toUpperCase() === 'JPG' ? 'JPG' : 'PNG';
  return { format, reference, location, normal, up, height };
}

export function readVisualization(root: XmlElement, directory: TopicDirectory): BcfVisualization {
  const components = findChild(root, 'Components');
  const visibility = findChild(components, 'Visibility');
  const exceptions = readComponents(findChild(visibility, 'Exceptions'));
  const hints = findChild(components, 'ViewSetupHints') ?? findChild(visibility, 'ViewSetupHints');
  return {
    camera: readCamera(root),
    selection: readComponents(findChild(components, 'Selection')),
    // DefaultVisibility defaults to false, which without exceptions would hide the whole model.
    isVisibleByDefault: readBoolean(visibility, 'DefaultVisibility') ?? exceptions.length === 0,
    exceptions,
    isXray: false,
    areSpacesVisible: readBoolean(hints, 'SpacesVisible') ?? false,
    areSpaceBoundariesVisible: readBoolean(hints, 'SpaceBoundariesVisible') ?? false,
    areOpeningsVisible: readBoolean(hints, 'OpeningsVisible') ?? false,
    coloring: readColoring(findChild(components, 'Coloring')),
    lines: findItems(root, 'Lines', 'Line').flatMap((line) => {
      const start = readPoint(line, 'StartPoint');
      const end = readPoint(line, 'EndPoint');
      return start && end ? { start, end } : [];
    }),
    clippingPlanes: findItems(root, 'ClippingPlanes', 'ClippingPlane').flatMap((plane) => {
      const location = readPoint(plane, 'Location');
      const direction = readPoint(plane, 'Direction');
      return location && direction ? { location, direction } : [];
    }),
    bitmaps: findItems(root, 'Bitmaps', 'Bitmap').flatMap(
      (bitmap) => readBitmap(bitmap, directory) ?? [],
    ),
  };
}
