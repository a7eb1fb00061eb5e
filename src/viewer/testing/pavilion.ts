import { StepTypedValue } from '../../engine/step/stepValue';
import { createRandomGuid } from '../../engine/writer/guid';
import { IfcWriter } from '../../engine/writer/ifcWriter';
import { createRectangle } from '../../engine/writer/planGeometry';
import { addProduct, type Product } from '../../engine/writer/products';
import { addProperties } from '../../engine/writer/propertySets';
import { createBox, type Point3, type Prism, type SurfaceStyle } from '../../engine/writer/solids';
import {
  addAggregation,
  addContainment,
  addProject,
  addSpace,
} from '../../engine/writer/spatialStructure';

/** Map coordinates, at which a 32-bit float resolves only a quarter of a metre. */
export const SITE_ORIGIN: Point3 = [2_600_000.1, 1_200_000.1, 400];

const RED: SurfaceStyle = { name: 'Red', rgb: [1, 0, 0] };
const GREEN: SurfaceStyle = { name: 'Green', rgb: [0, 1, 0] };
const MAGENTA: SurfaceStyle = { name: 'Magenta', rgb: [1, 0, 1] };
const GREY: SurfaceStyle = { name: 'Grey', rgb: [0.8, 0.8, 0.8] };

function startModel() {
  const writer = new IfcWriter(createRandomGuid);
  const { building } = addProject(writer, { project: 'Park', site: 'Site', building: 'Pavilion' });
  const addStorey = (name: string, elevation: number) => {
    const [x, y, z] = SITE_ORIGIN;
    const storey = addProduct(writer, 'IfcBuildingStorey', {
      attributes: { Name: name, Elevation: elevation },
      axes: { origin: [x, y, z + elevation] },
    });
    addAggregation(writer, building.reference, [storey]);
    return storey;
  };
  const addElement = (storey: Product, className: string, name: string, prism?: Prism) => {
    const options = { attributes: { Name: name }, relativeTo: storey, body: prism && [prism] };
    const element = addProduct(writer, className, options);
    addContainment(writer, storey, [element]);
    return element;
  };
  return { writer, addStorey, addElement };
}

/** An 8 m by 6 m hall with a red front wall, 6 m by 3 m, and a green roof panel on a second storey. */
export function createPavilionText(): string {
  const { writer, addStorey, addElement } = startModel();
  const ground = addStorey('Ground', 0);
  const upper = addStorey('Upper', 3);
  addStorey('Empty', 6);

  addElement(ground, 'IfcSlab', 'Floor', createBox([-1, -1, -0.6], [9, 7, 0], GREY));
  const frontWall = addElement(
    ground,
    'IfcWall',
    'Front wall',
    createBox([0, 0, 0], [6, 0.5, 3], RED),
  );
  const backWall = addElement(
    ground,
    'IfcWall',
    'Back wall',
    createBox([0, 5.5, 0], [8, 6, 2], GREY),
  );
  addSpace(writer, ground, {
    name: '101',
    longName: 'Hall',
    corners: createRectangle([0, 0.5], [8, 5.5]),
    height: 2.8,
  });
  const panel = addProduct(writer, 'IfcPlate', {
    attributes: { Name: 'Roof panel' },
    relativeTo: upper,
    body: [createBox([1, 2, 0.5], [5, 5, 1.5], GREEN)],
  });
  addAggregation(writer, addElement(upper, 'IfcRoof', 'Roof').reference, [panel]);

  const createSpan = (metres: number) => new StepTypedValue('IFCLENGTHMEASURE', metres);
  addProperties(writer, frontWall, 'Pset_WallCommon', {
    FireRating: 'EI60',
    IsExternal: true,
    Span: createSpan(6),
  });
  addProperties(writer, backWall, 'Pset_WallCommon', {
    FireRating: 'EI30',
    IsExternal: false,
    Span: createSpan(8),
  });
  const createLayer = (name: string, thickness: number) =>
    writer.add('IfcMaterialLayer', {
      Material: writer.add('IfcMaterial', { Name: name }),
      LayerThickness: thickness,
    });
  writer.addRooted('IfcRelAssociatesMaterial', {
    RelatedObjects: [frontWall.reference],
    RelatingMaterial: writer.add('IfcMaterialLayerSet', {
      MaterialLayers: [createLayer('Plaster', 0.02), createLayer('Brick', 0.48)],
    }),
  });
  return writer.formatFile('pavilion.ifc', new Date(0));
}

/** A magenta duct in front of the pavilion, and a fitting whose shape cannot be built. */
export function createServicesText(): string {
  const { writer, addStorey, addElement } = startModel();
  const ground = addStorey('Ground', 0);
  addElement(ground, 'IfcDuctSegment', 'Riser', createBox([7, -1, 0], [8.5, 0.5, 3], MAGENTA));
  addElement(ground, 'IfcDuctFitting', 'Flat bend', createBox([0, 0, 0], [0, 0, 0]));
  return writer.formatFile('services.ifc', new Date(0));
}

export function createShapelessText(): string {
  const { writer, addStorey, addElement } = startModel();
  addElement(addStorey('Ground', 0), 'IfcWall', 'Scheduled wall');
  return writer.formatFile('schedule.ifc', new Date(0));
}

/** Each wall has the given text properties, by set name and then by property name. */
export function createWallsWithSetsText(
  walls: { name: string; sets: Record<string, Record<string, string>> }[],
): string {
  const { writer, addStorey, addElement } = startModel();
  const ground = addStorey('Ground', 0);
  for (const { name, sets } of walls) {
    const wall = addElement(ground, 'IfcWall', name, createBox([0, 0, 0], [6, 0.5, 3]));
    for (const [setName, properties] of Object.entries(sets)) {
      addProperties(writer, wall, setName, properties);
    }
  }
  return writer.formatFile('walls.ifc', new Date(0));
}
