import { beforeEach, expect, it } from 'vitest';
import { BuildingFile, listBoxCorners } from '../testing/buildingFile';

const RED = [1, 0, 0];
const BLUE = [0, 0, 1];

let file: BuildingFile;
beforeEach(() => {
  file = new BuildingFile();
});

function addStyledItem(item: string | null, rgb: number[], transparency = 0): string {
  const shading = file.add(
    'IfcSurfaceStyleShading',
    file.add('IfcColourRgb', null, ...rgb),
    transparency,
  );
  return file.add('IfcStyledItem', item, [file.add('IfcSurfaceStyle', null, '.BOTH.', [shading])]);
}

function assignMaterial(object: string, name: string, rgb?: number[]): void {
  const material = file.add('IfcMaterial', `'${name}'`);
  file.addRelationship('IfcRelAssociatesMaterial', [object], material);
  if (!rgb) return;
  const appearance = file.add('IfcStyledRepresentation', null, null, null, [
    addStyledItem(null, rgb),
  ]);
  file.add('IfcMaterialDefinitionRepresentation', null, null, [appearance], material);
}

async function listDrawnColors(): Promise<string[]> {
  const { colors } = (await file.drawElement()).chunk;
  return [...new Set(Buffer.from(colors).toString('hex').match(/.{8}/g))];
}

async function countTransparentTriangles(): Promise<number> {
  return (await file.drawElement()).chunk.transparentIndices.length / 3;
}

it("prefers an item's colour to its material's", async () => {
  const solid = file.addWallSolid();
  addStyledItem(solid, RED);
  assignMaterial(file.addWall(solid), 'Brick', BLUE);
  expect(await listDrawnColors()).toEqual(['ff0000ff']);
});

it("colours an unstyled wall by its type's material", async () => {
  const wallType = file.add('IfcWallType', null);
  file.addRelationship('IfcRelDefinesByType', [file.addWall()], wallType);
  assignMaterial(wallType, 'Brick', BLUE);
  expect(await listDrawnColors()).toEqual(['0000ffff']);
});

it("gives a mapped item's colour only to the parts that have none", async () => {
  const solids = [file.addWallSolid(), file.addWallSolid()];
  const item = file.addMappedItem(file.addMap(solids), [0, 0, 0]);
  addStyledItem(solids[0], RED);
  addStyledItem(item, BLUE);
  file.addWall(item);
  expect(await listDrawnColors()).toEqual(['ff0000ff', '0000ffff']);
});

it('colours the faces of a tessellation one by one', async () => {
  const points = file.add('IfcCartesianPointList3D', listBoxCorners([0, 0, 0], [1, 1, 1]));
  // prettier-ignore
  const faceSet = file.add('IfcTriangulatedFaceSet', points, null, null, [[1, 2, 4], [1, 4, 3]]);
  file.add('IfcIndexedColourMap', faceSet, null, file.add('IfcColourRgbList', [RED, BLUE]), [2, 1]);
  file.addWall(faceSet);
  expect(await listDrawnColors()).toEqual(['0000ffff', 'ff0000ff']);
});

it("draws a window's pane, and not its frame, as transparent", async () => {
  const [frame, pane] = [file.addWallSolid(), file.addWallSolid()];
  addStyledItem(frame, RED);
  addStyledItem(pane, BLUE, 0.7);
  file.addElement('IfcWindow', [frame, pane]);
  expect(await countTransparentTriangles()).toBe(12);
});

it.each([
  ['Glass', 12],
  ['Glass wool', 0],
])('gives an unstyled wall of %s %i transparent triangles', async (name, count) => {
  assignMaterial(file.addWall(), name);
  expect(await countTransparentTriangles()).toBe(count);
});

it('keeps a space transparent whatever its style', async () => {
  const solid = file.addWallSolid();
  addStyledItem(solid, RED);
  file.addElement('IfcSpace', [solid]);
  expect(await countTransparentTriangles()).toBe(12);
});

it('colours a clipped wall by the style of the solid that it is cut from', async () => {
  const solid = file.addWallSolid();
  addStyledItem(solid, RED);
  file.addWall(file.addDifference(solid, file.addHalfSpace([0, 0, 2], [0, 0, 1])));
  expect(await listDrawnColors()).toEqual(['ff0000ff']);
});

it('colours a brep by the style of its shell', async () => {
  const shell = file.addShell(listBoxCorners([0, 0, 0], [1, 1, 1]));
  addStyledItem(shell, RED);
  file.addWall(file.add('IfcFacetedBrep', shell));
  expect(await listDrawnColors()).toEqual(['ff0000ff']);
});
