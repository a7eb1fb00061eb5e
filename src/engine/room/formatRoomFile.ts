import { StepTypedValue } from '../step/stepValue';
import { createRandomGuid } from '../writer/guid';
import { IfcWriter } from '../writer/ifcWriter';
import { getLength, listEdges, toSegmentCoordinates } from '../writer/planGeometry';
import { addProperties, type Properties } from '../writer/propertySets';
import type { SurfaceStyle } from '../writer/solids';
import { addContainment, addProject, addSpace, addStorey } from '../writer/spatialStructure';
import { layOutWalls } from '../writer/wallLayout';
import { addWall } from '../writer/walls';
import { getOpeningName, getWallName } from './roomLabels';
import type { RoomPlan } from './roomPlan';

const WALL_STYLE: SurfaceStyle = { name: 'Wall', rgb: [0.91, 0.9, 0.87] };
const DIMENSION_SET_NAME = 'Lintel_Dimensions';

function toLengthProperties(lengths: Record<string, number>): Properties {
  return Object.fromEntries(
    Object.entries(lengths).map(([name, length]) => [
      name,
      new StepTypedValue('IFCLENGTHMEASURE', length),
    ]),
  );
}

/** Measures along and across the longest wall, since a scan's axes are arbitrary. */
function measureRoom(plan: RoomPlan): Record<string, number> {
  const [longestEdge] = listEdges(plan.corners).sort((a, b) => getLength(b) - getLength(a));
  const coordinates = plan.corners.map((corner) => toSegmentCoordinates(longestEdge, corner));
  const getExtent = (values: number[]): number => Math.max(...values) - Math.min(...values);
  return {
    Length: getExtent(coordinates.map(({ along }) => along)),
    Width: getExtent(coordinates.map(({ across }) => across)),
    Height: plan.height,
  };
}

export function formatRoomFile(roomName: string, plan: RoomPlan): string {
  const writer = new IfcWriter(createRandomGuid);
  const { building } = addProject(writer, {
    project: roomName,
    site: 'Site',
    building: 'Building',
  });
  const storey = addStorey(writer, building, 'Level 1', 0);
  const { corners, height } = plan;
  const space = addSpace(writer, storey, { name: roomName, corners, height });
  addProperties(writer, space, DIMENSION_SET_NAME, toLengthProperties(measureRoom(plan)));

  const namedOpenings = plan.openings.map((opening, index) => ({
    ...opening,
    fillingName: getOpeningName(plan.openings, index),
  }));
  const elements = layOutWalls(corners, plan.wallThickness).flatMap((layout, wallIndex) => {
    const openings = namedOpenings.filter((opening) => opening.wallIndex === wallIndex);
    const name = getWallName(wallIndex);
    const { wall, fillings } = addWall(writer, storey, {
      name,
      layout,
      height,
      openings,
      style: WALL_STYLE,
    });
    const wallLengths = { InsideLength: getLength(layout) };
    addProperties(writer, wall, DIMENSION_SET_NAME, toLengthProperties(wallLengths));
    fillings.forEach((filling, index) => {
      const { offset, sillHeight } = openings[index];
      const lengths = { DistanceFromLeftCorner: offset, SillHeight: sillHeight };
      addProperties(writer, filling, DIMENSION_SET_NAME, toLengthProperties(lengths));
    });
    return [wall, ...fillings];
  });
  addContainment(writer, storey, elements);
  return writer.formatFile(`${roomName}.ifc`, new Date());
}
