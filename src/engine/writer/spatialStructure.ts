import { getSignedArea } from '../signedArea';
import type { StepReference } from '../step/stepValue';
import type { IfcWriter } from './ifcWriter';
import { getPerimeter, type PlanPoint } from './planGeometry';
import { addModelContext, addProduct, listReferences, type Product } from './products';
import { addBaseQuantities } from './propertySets';

const SI_UNIT_NAMES = {
  LENGTHUNIT: 'METRE',
  AREAUNIT: 'SQUARE_METRE',
  VOLUMEUNIT: 'CUBIC_METRE',
  PLANEANGLEUNIT: 'RADIAN',
};

export interface SpaceOptions {
  name: string;
  longName?: string;
  corners: PlanPoint[];
  height: number;
}

export function addAggregation(writer: IfcWriter, whole: StepReference, parts: Product[]): void {
  writer.addRooted('IfcRelAggregates', {
    RelatingObject: whole,
    RelatedObjects: listReferences(parts),
  });
}

export function addContainment(writer: IfcWriter, container: Product, elements: Product[]): void {
  writer.addRooted('IfcRelContainedInSpatialStructure', {
    RelatingStructure: container.reference,
    RelatedElements: listReferences(elements),
  });
}

/** Adds a project in metres, with one site and one building. */
export function addProject(
  writer: IfcWriter,
  names: { project: string; site: string; building: string },
): { site: Product; building: Product } {
  const units = Object.entries(SI_UNIT_NAMES).map(([unitType, unitName]) =>
    writer.add('IfcSIUnit', { UnitType: unitType, Name: unitName }),
  );
  const project = writer.addRooted('IfcProject', {
    Name: names.project,
    RepresentationContexts: [addModelContext(writer)],
    UnitsInContext: writer.add('IfcUnitAssignment', { Units: units }),
  });
  const site = addProduct(writer, 'IfcSite', {
    attributes: { Name: names.site, CompositionType: 'ELEMENT' },
  });
  const building = addProduct(writer, 'IfcBuilding', {
    attributes: { Name: names.building, CompositionType: 'ELEMENT' },
    relativeTo: site,
  });
  addAggregation(writer, project, [site]);
  addAggregation(writer, site.reference, [building]);
  return { site, building };
}

export function addStorey(
  writer: IfcWriter,
  building: Product,
  name: string,
  elevation: number,
): Product {
  const storey = addProduct(writer, 'IfcBuildingStorey', {
    attributes: { Name: name, CompositionType: 'ELEMENT', Elevation: elevation },
    relativeTo: building,
    axes: { origin: [0, 0, elevation] },
  });
  addAggregation(writer, building.reference, [storey]);
  return storey;
}

export function addSpace(writer: IfcWriter, storey: Product, options: SpaceOptions): Product {
  const { name, longName, corners, height } = options;
  const space = addProduct(writer, 'IfcSpace', {
    attributes: {
      Name: name,
      LongName: longName,
      CompositionType: 'ELEMENT',
      PredefinedType: 'INTERNAL',
    },
    relativeTo: storey,
    body: [{ outline: corners, depth: height }],
  });
  addAggregation(writer, storey.reference, [space]);

  const floorArea = Math.abs(getSignedArea(corners.flat()));
  const perimeter = getPerimeter(corners);
  addBaseQuantities(writer, space, {
    lengths: { Height: height, GrossPerimeter: perimeter },
    areas: {
      GrossFloorArea: floorArea,
      NetFloorArea: floorArea,
      GrossWallArea: perimeter * height,
    },
    volumes: { GrossVolume: floorArea * height, NetVolume: floorArea * height },
  });
  return space;
}
