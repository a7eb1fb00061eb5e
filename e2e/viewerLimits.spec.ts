import { createStepText } from '../src/engine/testing/stepFixtures';
import { expectAccessible } from './support/accessibility';
import { openModelFile } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, PHONE_VIEWPORT } from './support/house';

/** Their meshes take about twice the viewer's budget of 768 MB. */
const DOME_COUNT = 10_000;

/** Spaces are hidden at first, so their meshes are uploaded but never rasterised. */
function createDomesText(): string {
  const domes = Array.from({ length: DOME_COUNT }, (_, index) => {
    const id = 10 + 4 * index;
    return [
      `#${id}=IFCSPHERE(#2,${(10 + index / 1000).toFixed(3)});`,
      `#${id + 1}=IFCSHAPEREPRESENTATION(#3,'Body','CSG',(#${id}));`,
      `#${id + 2}=IFCPRODUCTDEFINITIONSHAPE($,$,(#${id + 1}));`,
      `#${id + 3}=IFCSPACE('${String(id).padStart(22, '0')}',$,'Dome',$,$,$,#${id + 2},$,$,$,$);`,
    ];
  });
  return createStepText([
    '#1=IFCCARTESIANPOINT((0.,0.,0.));',
    '#2=IFCAXIS2PLACEMENT3D(#1,$,$);',
    "#3=IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,1.E-5,#2,$);",
    ...domes.flat(),
  ]);
}

test.use({
  // A temporary profile on disk, since a private one would keep the mesh file in memory.
  context: async ({ playwright, baseURL }, runTest) => {
    const options = { baseURL, viewport: PHONE_VIEWPORT };
    const context = await playwright.chromium.launchPersistentContext('', options);
    await runTest(context);
    await context.close();
  },
});

test('shapes that outgrow the memory budget during their build leave the data usable', async ({
  page,
}) => {
  test.slow();
  await openModelFile(page, { name: 'domes.ifc', content: createDomesText() });
  await page.getByRole('tab', { name: '3D' }).click();

  const message = page.getByText('Geometry too large; tree and data views remain available.');
  await expect(message).toBeVisible({ timeout: 180_000 });
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Overview' }).click();
  await getButton(page, '10,000 Spaces').click();
  await expect(getButton(page, /^Dome/).first()).toBeVisible();
});
