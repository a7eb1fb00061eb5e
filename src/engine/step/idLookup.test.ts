import { describe, expect, it } from 'vitest';
import { createModel } from '../testing/stepFixtures';

describe.each([1, 500, 5000])('a model whose ids rise in steps of %i', (step) => {
  const ids = Array.from({ length: 3000 }, (_, index) => (index + 1) * step);
  const model = createModel(ids.map((id) => `#${id}=IFCPOLYLOOP((#${id + step}));`));

  it('finds every record', () => {
    expect(ids.map((id) => model.getRecord(id)?.id)).toEqual(ids);
  });

  it('reports only the reference past its last record', () => {
    expect(model.problems).toEqual([
      { kind: 'missingRecords', count: 1, examples: [`#${3001 * step}`] },
    ]);
  });
});
