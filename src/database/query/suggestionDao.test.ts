import { describe, expect, it } from 'vitest';
import { openTestBuilding } from '../entities/testing/testBuilding';
import { listPropertyUnits, suggestPropertyNames, suggestPropertyValues } from './suggestionDao';

const { cache, modelId } = await openTestBuilding([
  {
    name: 'Facade',
    properties: {
      IsExternal: 'IFCBOOLEAN(.T.)',
      Length: 'IFCLENGTHMEASURE(3139.99999999982)',
      ExtendToStructure: 'IFCBOOLEAN(.F.)',
      Finish: "IFCLABEL('GRÜN')",
    },
  },
  {
    name: 'Partition',
    properties: {
      IsExternal: 'IFCBOOLEAN(.F.)',
      Length: 'IFCLENGTHMEASURE(900.)',
      Finish: "IFCLABEL('Blau')",
    },
  },
]);

describe('suggestions', () => {
  it('put a name that starts with the typed text before one that contains it', async () => {
    expect(await suggestPropertyNames(cache, modelId, 'ext')).toEqual([
      'ExtendToStructure',
      'IsExternal',
    ]);
  });

  it('give booleans as words', async () => {
    expect(await suggestPropertyValues(cache, modelId, 'isexternal', '')).toEqual([
      'false',
      'true',
    ]);
  });

  it("give numbers in order, without an exporter's rounding", async () => {
    expect(await suggestPropertyValues(cache, modelId, 'Length', '')).toEqual(['900', '3140']);
  });

  it('narrow to the values that contain the typed text', async () => {
    expect(await suggestPropertyValues(cache, modelId, 'Finish', 'rü')).toEqual(['GRÜN']);
  });

  it("give the model's unit of a property", async () => {
    expect(await listPropertyUnits(cache, modelId, 'length')).toEqual(['mm']);
  });
});
