import { describe, expect, it } from 'vitest';
import { createModel } from '../testing/stepFixtures';
import { AttributeReferences } from './attributeReferences';

function readPartIds(lines: string[], relationshipId = 1): number[] {
  const model = createModel(lines);
  const references = new AttributeReferences(model, 'RelatedObjects');
  const count = references.readRow(model.findRowInMemory(relationshipId));
  return references.ids.slice(0, count);
}

function createAggregation(parts: string, id = 1): string {
  return `#${id}=IFCRELAGGREGATES('guid',#5,'a,#6,(b',IFCLABEL('c'),#7,${parts});`;
}

describe('the references in an attribute', () => {
  it.each([
    ['a list', '(#2, #30)', [2, 30]],
    ['a single reference', '#2', [2]],
    ['nested lists', '((#2),(#3,#4))', [2, 3, 4]],
    ['a list in a type', 'IFCPROPERTYSETDEFINITIONSET((#2,#3))', [2, 3]],
    ['an unset value', '$', []],
    ['a list with a comment', '(#2,/* #9 */#3)', [2, 3]],
    ['an id above 2³²', '(#7000000000)', [7_000_000_000]],
  ])('are read from %s', (_, parts, expectedIds) => {
    expect(readPartIds([createAggregation(parts)])).toEqual(expectedIds);
  });

  it.each([20_000, 40_000])('are all read from consecutive lists of %i ids', (length) => {
    const ids = Array.from({ length }, (_, index) => index + 10);
    const parts = `(#${ids.join(',#')})`;
    expect(readPartIds([createAggregation(parts, 1), createAggregation(parts, 2)], 2)).toEqual(ids);
  });

  it('include none from a damaged record before it', () => {
    expect(readPartIds([createAggregation('(#8,#9', 2), createAggregation('(#3)')])).toEqual([3]);
  });

  it('are those of the last record with its id', () => {
    expect(readPartIds([createAggregation('(#2)'), createAggregation('(#3)')])).toEqual([3]);
  });
});
