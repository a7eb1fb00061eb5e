import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { openTestModel } from '../../src/database/testing/openTestModel';
import { formatHouseFile, SAMPLE_FILES } from './formatHouseFile';

describe.each(SAMPLE_FILES)('revision $revision of the sample house', ({ path, revision }) => {
  it('is committed as the script generates it', () => {
    expect(readFileSync(path, 'utf8')).toBe(formatHouseFile(revision));
  });

  it('has no duplicate GUID, missing name or empty set', async () => {
    const { databases } = await openTestModel(formatHouseFile(revision));
    const faults = await databases.cache.getAllAsync(
      'SELECT id FROM entities WHERE has_duplicate_guid OR is_empty_set OR NOT has_name',
      [],
    );
    expect(faults).toEqual([]);
  });
});
