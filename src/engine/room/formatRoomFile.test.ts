import { describe, expect, it } from 'vitest';
import { geometryJobs } from '../geometry/geometryJobs';
import { parseModel } from '../step/loadModel';
import { MemoryJobContext } from '../testing/memoryJobContext';
import { formatRoomFile } from './formatRoomFile';
import { createRoomCorners } from './roomShapes';

const SHAPE_VOLUME_INDEX = 7;

const fileText = formatRoomFile('Office', {
  corners: createRoomCorners('lShaped', [6, 3, 2, 1]),
  height: 2.5,
  wallThickness: 0.2,
  openings: [
    { kind: 'door', wallIndex: 0, offset: 1, width: 1, height: 2, sillHeight: 0 },
    { kind: 'window', wallIndex: 0, offset: 3, width: 2, height: 1, sillHeight: 1 },
  ],
});
const model = parseModel(new TextEncoder().encode(fileText));
const [firstWall] = model.listRecords('IfcWall');
const [space] = model.listRecords('IfcSpace');

function readNumericProperties(productId: number) {
  const members = model
    .listRecords('IfcRelDefinesByProperties')
    .filter((relation) => relation.getReferenceIds('RelatedObjects').includes(productId))
    .flatMap((relation) => relation.getRecords('RelatingPropertyDefinition'))
    .flatMap((set) => [...set.getRecords('Quantities'), ...set.getRecords('HasProperties')]);
  return Object.fromEntries(
    members.map((member) => [
      member.getString('Name'),
      member.getNumber('NominalValue') ??
        member.getNumber('AreaValue') ??
        member.getNumber('VolumeValue'),
    ]),
  );
}

describe('the IFC file of a room', () => {
  it('is IFC4 with no file problems', () => {
    expect([model.schemaName, model.problems]).toEqual(['IFC4', []]);
  });

  it.each(
    Object.entries({ IfcSite: 1, IfcBuilding: 1, IfcBuildingStorey: 1, IfcSpace: 1, IfcWall: 6 }),
  )('has the expected count of %s', (className, count) => {
    expect(model.listRecords(className)).toHaveLength(count);
  });

  it('fills each opening with its door or window', () => {
    const fillingNames = model
      .listRecords('IfcRelFillsElement')
      .map((relation) => relation.getRecord('RelatedBuildingElement')?.getString('Name'));
    expect(fillingNames).toEqual(['Door 1', 'Window 1']);
  });

  it('gives every rooted record its own valid GUID', () => {
    const guids = model.listRecords('IfcRoot').map((record) => record.getString('GlobalId') ?? '');
    expect(new Set(guids.filter((guid) => /^[0-3][\w$]{21}$/.test(guid))).size).toBe(guids.length);
  });

  it('records the dimensions of the room on its space', () => {
    expect(readNumericProperties(space.id)).toMatchObject({
      Length: 6,
      Width: 4,
      Height: 2.5,
      NetFloorArea: 22,
    });
  });

  it('subtracts the openings from the net quantities of a wall', () => {
    expect(readNumericProperties(firstWall.id)).toMatchObject({
      GrossVolume: 3.1,
      NetVolume: 2.3,
      NetSideArea: 11.5,
    });
  });

  it('gives a wall a shape with its declared net volume', async () => {
    const context = new MemoryJobContext();
    await geometryJobs.buildMeshes(
      { file: context.addFile('room', fileText), meshPath: 'mesh' },
      context,
    );
    const wallRow = context.getRows('shapes').find(([id]) => id === firstWall.id);
    expect(wallRow?.[SHAPE_VOLUME_INDEX]).toBeCloseTo(2.3, 4);
  });
});
