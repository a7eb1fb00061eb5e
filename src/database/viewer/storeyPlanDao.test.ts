import { beforeAll, expect, test } from 'vitest';
import { createPavilionText, SITE_ORIGIN } from '../../viewer/testing/pavilion';
import { getStoreyPlan, listPlanStoreys, type PlanStorey } from './storeyPlanDao';
import { openMeshedModel, type MeshedModel } from './testing/openMeshedModel';

let model: MeshedModel;
let storeys: PlanStorey[];
beforeAll(async () => {
  model = await openMeshedModel(createPavilionText());
  storeys = await listPlanStoreys(model.cache, model.modelId);
});

test('only storeys with shapes have a plan, lowest first', () => {
  expect(storeys.map(({ name }) => name)).toEqual(['Ground', 'Upper']);
});

test('a plan cuts 1.2 m above the floor, whatever datum the elevation has', async () => {
  const { bounds } = await getStoreyPlan(model.cache, model.modelId, storeys[0]);
  expect(bounds.max[2]).toBeCloseTo(SITE_ORIGIN[2] + 1.2);
});

test('a storey with nothing standing on its floor is shown whole', async () => {
  const { bounds } = await getStoreyPlan(model.cache, model.modelId, storeys[1]);
  expect(bounds.max[2]).toBeGreaterThan(SITE_ORIGIN[2] + 4.5);
});

test('a plan lists its rooms with their net floor area', async () => {
  const { rooms } = await getStoreyPlan(model.cache, model.modelId, storeys[0]);
  expect(rooms).toMatchObject([{ longName: 'Hall', area: 40, areaUnit: 'm²', siArea: 40 }]);
});
