import { StepTypedValue } from '../../src/engine/step/stepValue';
import type { IfcWriter } from '../../src/engine/writer/ifcWriter';
import { createRectangle } from '../../src/engine/writer/planGeometry';
import type { Product } from '../../src/engine/writer/products';
import { addProperties, addPropertySet } from '../../src/engine/writer/propertySets';
import { layOutWalls } from '../../src/engine/writer/wallLayout';
import { addWall, type WallOptions } from '../../src/engine/writer/walls';
import { assignMaterial } from './associations';
import {
  CLEAR_HEIGHT,
  EXTERNAL_WALL_THICKNESS,
  INNER_LENGTH,
  INNER_WIDTH,
  PARTITION_THICKNESS,
  STOREY_HEIGHT,
} from './houseDimensions';
import { STYLES } from './houseStyles';
import type { StoreyPlan } from './storeyPlans';

/** In the order of a rectangle's edges. */
const FACADES = ['north', 'east', 'south', 'west'] as const;

function listExternalWalls(plan: StoreyPlan): WallOptions[] {
  const corners = createRectangle([0, 0], [INNER_LENGTH, INNER_WIDTH]);
  return layOutWalls(corners, EXTERNAL_WALL_THICKNESS).map((layout, index) => ({
    name: `External wall L${plan.level}, ${FACADES[index]}`,
    tag: `EW-${plan.level}0${index + 1}`,
    layout,
    height: STOREY_HEIGHT,
    openings: plan.facadeOpenings[FACADES[index]],
    style: plan.facadeStyle,
  }));
}

function listPartitions(plan: StoreyPlan): WallOptions[] {
  return plan.partitions.map(({ name, start, end, openings }, index) => ({
    name,
    tag: `IW-${plan.level}0${index + 1}`,
    layout: { start, end, thickness: PARTITION_THICKNESS, startExtension: 0, endExtension: 0 },
    height: CLEAR_HEIGHT,
    openings,
    style: STYLES.plasterboard,
  }));
}

/** Internal doors have no FireRating, so that one specification of the sample IDS fails. */
function describeFilling(writer: IfcWriter, filling: Product, isExternal: boolean): void {
  if (filling.className === 'IfcDoor') {
    addProperties(writer, filling, 'Pset_DoorCommon', {
      IsExternal: isExternal,
      ...(isExternal && { FireRating: 'EI30' }),
    });
    assignMaterial(writer, filling.reference, STYLES.oak.name);
  } else {
    addProperties(writer, filling, 'Pset_WindowCommon', {
      IsExternal: isExternal,
      ThermalTransmittance: new StepTypedValue('IFCTHERMALTRANSMITTANCEMEASURE', 1.1),
    });
    assignMaterial(writer, filling.reference, 'Double glazing');
  }
}

/** Adds `walls` with one wall type, which carries their material and common properties. */
function addTypedWalls(
  writer: IfcWriter,
  storey: Product,
  walls: WallOptions[],
  isExternal: boolean,
): Product[] {
  const addedWalls = walls.map((options) => addWall(writer, storey, options));
  const [{ style, layout }] = walls;
  const wallType = writer.addRooted('IfcWallType', {
    Name: `${style.name} ${layout.thickness * 1000}`,
    PredefinedType: isExternal ? 'SOLIDWALL' : 'PARTITIONING',
    HasPropertySets: [
      addPropertySet(writer, 'Pset_WallCommon', {
        LoadBearing: isExternal,
        FireRating: isExternal ? 'REI90' : 'EI30',
      }),
    ],
  });
  assignMaterial(writer, wallType, style.name);
  writer.addRooted('IfcRelDefinesByType', {
    RelatedObjects: addedWalls.map(({ wall }) => wall.reference),
    RelatingType: wallType,
  });
  for (const { wall, fillings } of addedWalls) {
    addProperties(writer, wall, 'Pset_WallCommon', { IsExternal: isExternal });
    fillings.forEach((filling) => describeFilling(writer, filling, isExternal));
  }
  return addedWalls.flatMap(({ wall, fillings }) => [wall, ...fillings]);
}

/** Returns the storey's walls, doors and windows. */
export function addStoreyWalls(writer: IfcWriter, storey: Product, plan: StoreyPlan): Product[] {
  return [
    ...addTypedWalls(writer, storey, listExternalWalls(plan), true),
    ...addTypedWalls(writer, storey, listPartitions(plan), false),
  ];
}
