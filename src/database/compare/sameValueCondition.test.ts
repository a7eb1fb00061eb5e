import { describe, expect, it } from 'vitest';
import { compareRevisions } from './testing/compareTestModels';

function createWallWithList(items: string) {
  return `#1=IFCWALL('wall',$,'Wall',$,$,$,$,$,$);
#2=IFCPROPERTYLISTVALUE('Values',$,(${items}),$);
#3=IFCPROPERTYSET('set',$,'Set',$,(#2));
#4=IFCRELDEFINESBYPROPERTIES('relation',$,$,$,(#1),#3);`;
}

async function listModifiedNames(oldItems: string, newItems: string) {
  const result = await compareRevisions(createWallWithList(oldItems), createWallWithList(newItems));
  return result.listNames('modified');
}

describe('a list value', () => {
  it('is unchanged by rounding within one part in a million', async () => {
    expect(
      await listModifiedNames('IFCREAL(2.),IFCREAL(1.2345649)', 'IFCREAL(2.),IFCREAL(1.2345651)'),
    ).toEqual([]);
  });

  it.each([
    ['a number past the tolerance', "IFCLABEL('a'),IFCREAL(1.500004)"],
    ['another text', "IFCLABEL('b'),IFCREAL(1.5)"],
    ['a further item', "IFCLABEL('a'),IFCREAL(1.5),IFCREAL(2.)"],
  ])('is modified by %s', async (_, newItems) => {
    expect(await listModifiedNames("IFCLABEL('a'),IFCREAL(1.5)", newItems)).toEqual(['Wall']);
  });
});
