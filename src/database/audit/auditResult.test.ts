import { describe, expect, it } from 'vitest';
import { gradeCheck } from './auditResult';

describe('a percentage check', () => {
  it.each([
    [90, 1000, 'pass'],
    [89.96, 1004, 'warn'],
    [50, 5000, 'warn'],
    [49.99, 5001, 'fail'],
  ])('at %d percent, with %d faults in 10,000, is a %s', (percent, count, state) => {
    expect(gradeCheck('materials', { count, checkedCount: 10_000 })).toMatchObject({
      percent,
      state,
    });
  });

  it('of nothing is not a pass', () => {
    expect(gradeCheck('materials', { count: 0, checkedCount: 0 })).toMatchObject({
      percent: null,
      state: null,
    });
  });
});

describe('a count check', () => {
  it.each([
    [0, 'pass'],
    [1, 'fail'],
  ])('at %d is a %s', (count, state) => {
    expect(gradeCheck('missingName', { count, checkedCount: null }).state).toBe(state);
  });
});
