import { convertToIfcGuid } from '../bcfValues';
import type { BcfBitmap, BcfCamera, BcfComponent, BcfVisualization } from '../bcfViewpoint';
import type { AddReference } from './archiveLayout';
import { formatElement, formatList, formatPoint, formatValue } from './formatXml';

// The range of the FieldOfView type in BCF 2.1's visinfo.xsd, in degrees.
const MIN_FIELD_OF_VIEW = 45;
const MAX_FIELD_OF_VIEW = 60;

function formatComponent(component: BcfComponent): string {
  const ifcGuid = convertToIfcGuid(component.ifcGuid);
  // A malformed GUID would make the file invalid, so it travels as the tool's own id.
  const malformedGuid = ifcGuid ? null : component.ifcGuid;
  return formatElement('Component', { IfcGuid: ifcGuid }, [
    formatValue('OriginatingSystem', component.originatingSystem),
    formatValue('AuthoringToolId', component.authoringToolId ?? malformedGuid),
  ]);
}

function formatVisibility(
  { isXray, isVisibleByDefault, exceptions }: BcfVisualization,
  selectionXml: string[],
): string {
  // BCF has no X-ray. Isolating the selection keeps it from being hidden behind solid elements.
  const isIsolated = isXray && selectionXml.length > 0;
  return formatElement('Visibility', { DefaultVisibility: isVisibleByDefault && !isIsolated }, [
    formatList('Exceptions', isIsolated ? selectionXml : exceptions.map(formatComponent)),
  ]);
}

function formatComponents(visualization: BcfVisualization): string {
  const selectionXml = visualization.selection.map(formatComponent);
  const colors = visualization.coloring.map(({ color, components }) =>
    formatElement('Color', { Color: color }, components.map(formatComponent)),
  );
  return formatElement('Components', {}, [
    formatElement('ViewSetupHints', {
      SpacesVisible: visualization.areSpacesVisible,
      SpaceBoundariesVisible: visualization.areSpaceBoundariesVisible,
      OpeningsVisible: visualization.areOpeningsVisible,
    }),
    formatList('Selection', selectionXml),
    formatVisibility(visualization, selectionXml),
    formatList('Coloring', colors),
  ]);
}

function formatCamera({ position, direction, up, projection }: BcfCamera): string {
  const pose = [
    formatPoint('CameraViewPoint', position),
    formatPoint('CameraDirection', direction),
    formatPoint('CameraUpVector', up),
  ];
  if (projection.kind === 'orthogonal') {
    return formatElement('OrthogonalCamera', {}, [
      ...pose,
      formatValue('ViewToWorldScale', projection.viewHeight),
    ]);
  }
  const angle = Math.min(Math.max(projection.fieldOfView, MIN_FIELD_OF_VIEW), MAX_FIELD_OF_VIEW);
  return formatElement('PerspectiveCamera', {}, [...pose, formatValue('FieldOfView', angle)]);
}

function formatBitmap(bitmap: BcfBitmap, addReference: AddReference): string {
  return formatElement('Bitmap', {}, [
    formatValue('Bitmap', bitmap.format),
    formatValue('Reference', addReference(bitmap.reference)),
    formatPoint('Location', bitmap.location),
    formatPoint('Normal', bitmap.normal),
    formatPoint('Up', bitmap.up),
    formatValue('Height', bitmap.height),
  ]);
}

/** The element order is that of BCF 2.1's visinfo.xsd. */
export function formatVisualization(
  guid: string,
  visualization: BcfVisualization,
  addReference: AddReference,
): string {
  const lines = visualization.lines.map(({ start, end }) =>
    formatElement('Line', {}, [formatPoint('StartPoint', start), formatPoint('EndPoint', end)]),
  );
  const planes = visualization.clippingPlanes.map(({ location, direction }) =>
    formatElement('ClippingPlane', {}, [
      formatPoint('Location', location),
      formatPoint('Direction', direction),
    ]),
  );
  return formatElement('VisualizationInfo', { Guid: guid }, [
    formatComponents(visualization),
    visualization.camera ? formatCamera(visualization.camera) : '',
    formatList('Lines', lines),
    formatList('ClippingPlanes', planes),
    ...visualization.bitmaps.map((bitmap) => formatBitmap(bitmap, addReference)),
  ]);
}
