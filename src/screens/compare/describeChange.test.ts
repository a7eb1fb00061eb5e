import { expect, it } from 'vitest';
import { compareRevisions, createWalls } from '../../database/compare/testing/compareTestModels';
import { listWarnings, summarizeChange } from './describeChange';

async function summarizeWidthChange(oldValue: string, newValue: string, isMetric = false) {
  const { listChanges } = await compareRevisions(
    [{ name: 'Wall', properties: { Width: oldValue } }],
    [{ name: 'Wall', properties: { Width: newValue } }],
  );
  const [change] = await listChanges('modified');
  return summarizeChange(change, isMetric);
}

it('shows changed lengths in metres under the metric setting', async () => {
  const summary = await summarizeWidthChange(
    'IFCLENGTHMEASURE(200.)',
    'IFCLENGTHMEASURE(250.)',
    true,
  );
  expect(summary).toBe('Width: 0.2 m → 0.25 m');
});

it('shows every digit of two values that round alike', async () => {
  const summary = await summarizeWidthChange('IFCREAL(1.2341)', 'IFCREAL(1.2342)');
  expect(summary).toBe('Width: 1.2341 → 1.2342');
});

it('quotes text that has become a number', async () => {
  expect(await summarizeWidthChange("IFCLABEL('3')", 'IFCINTEGER(3)')).toBe('Width: "3" → 3');
});

it('warns that the GUIDs may have been renewed when none is shared', async () => {
  const { comparison } = await compareRevisions(createWalls('a'), createWalls('b'));
  expect(listWarnings(comparison)).toMatchObject([
    { title: 'The exporter may have renewed the GUIDs.' },
  ]);
});
