import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import type { ShapeRow } from '../src/engine/geometry/chunks/shapeRow';
import {
  BuildingFile,
  getStarArea,
  listStarPoints,
} from '../src/engine/geometry/testing/buildingFile';
import { readShapeRow } from '../src/engine/geometry/testing/readMeshFile';
import { createWallsText } from '../src/engine/testing/wallsText';
import { createEngineHost } from '../src/services/engine/createEngineHost';
import {
  EngineOutOfMemoryError,
  JobCancelledError,
  type JobOptions,
} from '../src/services/engine/engineHost';
import { countChunkElements } from '../src/engine/mesh/chunkElement';
import { decodeChunk } from '../src/engine/mesh/chunkCodec';
import { LIGHT_COLORS } from '../src/theme/colors';
import { crashPage } from './support/crashPage';
import { SAMPLE_HOUSE_PATH } from './support/files';
import { expect, test } from './support/fixtures';
import { ChromiumPhonePlatform } from './support/phoneRelay';
import { findPixelsInPng } from './support/viewer';

async function createHost(
  platform: ChromiumPhonePlatform,
  content: string | Uint8Array = createWallsText(3),
) {
  const bytes = Buffer.from(content);
  const file = { path: 'model.ifc', sizeBytes: bytes.length };
  await platform.files.writeRange(file.path, 0, bytes);
  const engine = createEngineHost(platform);
  const openModel = async (options?: JobOptions) => {
    const input = { file, convertedPath: 'converted.ifc', indexPath: 'records.index' };
    return (await engine.runJob('openModel', input, options)).summary;
  };
  return { engine, file, openModel };
}

for (const [system, eventTarget] of [
  ['iOS', 'window'],
  ['Android', 'document'],
] as const) {
  test(`a model opens through the ${system} bridge, with its text intact`, async ({ context }) => {
    const content = createWallsText(3).replace('Wall 0', 'Tür 壁 \\X\\00 </script>');
    const { openModel } = await createHost(
      new ChromiumPhonePlatform(context, eventTarget),
      content,
    );
    const values: unknown[] = [];
    const summary = await openModel({
      onRows: async (_tableName, rowsJson) => values.push(...JSON.parse(rowsJson).flat()),
    });
    expect(summary).toMatchObject({ schema: 'IFC4', entityCount: 3 });
    expect(values).toContain('Tür 壁 \0 </script>');
  });
}

test('a large model crosses the bridge once, and its progress only rises', async ({ context }) => {
  const platform = new ChromiumPhonePlatform(context);
  const points = Array.from(
    { length: 250_000 },
    (_, index) => `#${index + 10}=IFCCARTESIANPOINT((${index}.,0.,0.));`,
  );
  const content = createWallsText(3).replace('DATA;', `DATA;\n${points.join('\n')}`);
  const { openModel, file } = await createHost(platform, content);
  const fractions: number[] = [];
  await openModel({ onProgress: (fraction) => fractions.push(fraction) });
  expect(platform.traffic.fileBytesRead / file.sizeBytes).toBeCloseTo(1, 1);
  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
});

test('meshes arrive in the mesh file as whole chunks', async ({ context }) => {
  const platform = new ChromiumPhonePlatform(context);
  const { engine, file } = await createHost(platform, readFileSync(SAMPLE_HOUSE_PATH));
  let elementCount = 0;
  const summary = await engine.runJob(
    'buildMeshes',
    { file, meshPath: 'shapes.mesh' },
    {
      async onAppend({ path, offset, length }) {
        elementCount += countChunkElements(
          decodeChunk(await platform.files.readRange(path, offset, length)),
        );
      },
    },
  );
  expect(platform.files.getBytes('shapes.mesh')).toHaveLength(summary.byteLength);
  expect(elementCount).toBeGreaterThan(20);
});

test("the boolean kernel cuts an opening under the host page's security policy", async ({
  context,
}) => {
  // More faces than plane cuts accept, so without WebAssembly the slab would stay uncut.
  const spikeCount = 1100;
  const building = new BuildingFile();
  const slab = building.addElement('IfcSlab', [building.addBox([-5, -5, 0], [5, 5, 1])]);
  building.addOpening(slab, building.addPrism(listStarPoints(spikeCount, [0, 0], 4), 2));
  const { engine, file } = await createHost(new ChromiumPhonePlatform(context), building.getText());
  const rows: ShapeRow[] = [];
  await engine.runJob(
    'buildMeshes',
    { file, meshPath: 'shapes.mesh' },
    { onRows: async (_tableName, rowsJson) => rows.push(...JSON.parse(rowsJson)) },
  );
  expect(rows.map(readShapeRow)).toMatchObject([
    { volume: expect.closeTo(100 - getStarArea(spikeCount, 4)), problem: null },
  ]);
});

test('cancelling destroys the page, and the next job runs in a new one', async ({ context }) => {
  const platform = new ChromiumPhonePlatform(context);
  const { openModel } = await createHost(platform);
  const controller = new AbortController();
  const cancelledJob = openModel({
    signal: controller.signal,
    onRows: async () => controller.abort(),
  });
  await expect(cancelledJob).rejects.toThrow(JobCancelledError);
  expect((await openModel()).entityCount).toBe(3);
  const pages = await Promise.all(platform.pages);
  await expect.poll(() => pages.map((page) => page.isClosed())).toEqual([true, false]);
});

test('a page that dies fails its job as out of memory, and the next job runs', async ({
  context,
}) => {
  const platform = new ChromiumPhonePlatform(context);
  const { openModel } = await createHost(platform);
  const failedJob = openModel({ onRows: async () => crashPage(await platform.pages[0]) });
  await expect(failedJob).rejects.toThrow(EngineOutOfMemoryError);
  expect((await openModel()).entityCount).toBe(3);
});

test("a length is drawn onto a picture under the host page's security policy", async ({
  context,
}) => {
  const platform = new ChromiumPhonePlatform(context);
  const { engine, file } = await createHost(
    platform,
    PNG.sync.write(new PNG({ width: 100, height: 100 })),
  );
  await engine.runJob('annotatePicture', {
    file,
    viewWidth: 100,
    marks: [{ kind: 'tag', center: { x: 50, y: 50 }, text: '6 m' }],
    colors: LIGHT_COLORS,
  });
  const picture = Buffer.from(platform.files.getBytes(file.path));
  expect(findPixelsInPng(picture, (_red, _green, blue) => blue > 0).pixelCount).toBeGreaterThan(
    500,
  );
});
