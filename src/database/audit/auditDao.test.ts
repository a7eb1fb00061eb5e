import { describe, expect, it } from 'vitest';
import { openTestBuilding, type TestElement } from '../entities/testing/testBuilding';
import { createSqlJsDatabases } from '../testing/sqlJsDatabase';
import { createFaultSet, getAudit } from './auditDao';
import type { AuditCheck } from './auditResult';

const TWIN_GUID = '2Twinaaaaaaaaaaaaaaaaa';

async function runCheck(check: AuditCheck, elements: TestElement[]) {
  const { cache, modelId, listNames } = await openTestBuilding(elements);
  const { results } = await getAudit(cache, modelId);
  const faultNames = await listNames(createFaultSet(modelId, check));
  return { ...results.find((result) => result.check === check), faultNames };
}

describe('Rooted', () => {
  const elements: TestElement[] = [
    { name: 'Contained' },
    { name: 'Owned', storeyId: null, hasOwner: true },
    { name: 'Unassigned', storeyId: null },
  ];

  it('is the share of elements and storeys with an owner or a place in the tree', async () => {
    expect(await runCheck('rooted', elements)).toMatchObject({
      percent: 80,
      state: 'warn',
      faultNames: ['Unassigned'],
    });
  });

  it('lists on its second line those outside the tree, owned or not', async () => {
    const { cache, modelId, listNames } = await openTestBuilding(elements);
    expect((await getAudit(cache, modelId)).outsideTreeCount).toBe(2);
    expect(await listNames(createFaultSet(modelId, 'outsideTree'))).toEqual([
      'Owned',
      'Unassigned',
    ]);
  });
});

describe('Property coverage', () => {
  it('is the share of elements with a property set', async () => {
    const elements = [
      { name: 'Described', properties: { IsExternal: 'IFCBOOLEAN(.T.)' } },
      { name: 'Bare' },
    ];
    expect(await runCheck('propertyCoverage', elements)).toMatchObject({
      percent: 50,
      faultNames: ['Bare'],
    });
  });
});

describe('Materials', () => {
  it('leaves out spaces', async () => {
    const elements = [
      { name: 'Brick', hasMaterial: true },
      { name: 'Bare' },
      { name: 'Hall', className: 'IfcSpace' },
    ];
    expect(await runCheck('materials', elements)).toMatchObject({
      percent: 50,
      faultNames: ['Bare'],
    });
  });

  it('passes a whole whose parts all have a material', async () => {
    const elements = [
      { name: 'Stair', className: 'IfcStair' },
      { name: 'Flight', className: 'IfcStairFlight', partOf: 'Stair', hasMaterial: true },
    ];
    expect(await runCheck('materials', elements)).toMatchObject({ percent: 100, state: 'pass' });
  });

  it('has nothing to check in a model of spaces', async () => {
    const elements = [{ name: 'Hall', className: 'IfcSpace' }];
    expect(await runCheck('materials', elements)).toMatchObject({ percent: null, state: null });
  });
});

describe('Classification', () => {
  it('is the share of elements with a reference', async () => {
    const elements = [{ name: 'Coded', isClassified: true }, { name: 'Bare' }];
    expect(await runCheck('classification', elements)).toMatchObject({
      percent: 50,
      faultNames: ['Bare'],
    });
  });
});

describe('Duplicate GUID', () => {
  it('counts a shared GUID once and lists all who share it', async () => {
    const elements = ['A', 'B', 'C'].map((name) => ({ name, guid: TWIN_GUID }));
    expect(await runCheck('duplicateGuid', elements)).toMatchObject({
      count: 1,
      state: 'fail',
      faultNames: ['A', 'B', 'C'],
    });
  });

  it('tells apart GUIDs that differ in case', async () => {
    const elements = [
      { name: 'A', guid: TWIN_GUID },
      { name: 'B', guid: TWIN_GUID.toUpperCase() },
    ];
    expect(await runCheck('duplicateGuid', elements)).toMatchObject({ count: 0, state: 'pass' });
  });

  it('covers records that are not elements', async () => {
    const elements = [{ name: 'Wall', guid: '0Project00000000000000' }];
    expect((await runCheck('duplicateGuid', elements)).faultNames).toEqual(['Depot', 'Wall']);
  });
});

describe('Missing name', () => {
  it('counts unset and blank names', async () => {
    const elements = [{ name: null }, { name: '  ' }, { name: 'Named' }];
    expect(await runCheck('missingName', elements)).toMatchObject({
      count: 2,
      faultNames: [null, '  '],
    });
  });
});

describe('Empty property set', () => {
  it('lists the set itself', async () => {
    expect(await runCheck('emptyPset', [{ name: 'Wall', properties: {} }])).toMatchObject({
      count: 1,
      faultNames: ['Pset_Common'],
    });
  });
});

describe('an audit', () => {
  it('is stored, so a second read does not scan the elements', async () => {
    const { cache, modelId } = await openTestBuilding([{ name: null }]);
    const firstAudit = await getAudit(cache, modelId);
    await cache.execAsync('DELETE FROM entities');
    expect(await getAudit(cache, modelId)).toEqual(firstAudit);
  });

  it('is refused for a model that is not in the cache', async () => {
    const { cache } = await createSqlJsDatabases();
    await expect(getAudit(cache, '7')).rejects.toThrow('modelId 7');
  });
});
