import type { IfcModel } from '../step/ifcModel';
import type { IfcRecord } from '../step/ifcRecord';
import type { Mesh } from './forms/mesh';

const CHORD_TOLERANCE_METRES = 0.002;
const POINT_TOLERANCE_METRES = 1e-6;

/** What every builder needs to know about one model. Lengths are in the file's length unit. */
export interface GeometryContext {
  readonly model: IfcModel;
  readonly metresPerUnit: number;
  readonly radiansPerUnit: number;
  /** The greatest distance between a curve and its facets. */
  readonly chordTolerance: number;
  /** Points closer than this are the same point. */
  readonly pointTolerance: number;
  /** The results of each memoized function. */
  readonly caches: Map<object, unknown>;
}

/** Builds a representation item in its representation's coordinates. The caller owns the mesh. */
export type ItemBuilder = (item: IfcRecord, context: GeometryContext) => Mesh;

export function createGeometryContext(
  model: IfcModel,
  metresPerUnit: number,
  radiansPerUnit: number,
): GeometryContext {
  return {
    model,
    metresPerUnit,
    radiansPerUnit,
    chordTolerance: CHORD_TOLERANCE_METRES / metresPerUnit,
    pointTolerance: POINT_TOLERANCE_METRES / metresPerUnit,
    caches: new Map(),
  };
}

/** Makes `compute` run once for each context. */
export function memoizeByContext<Result extends object>(
  compute: (context: GeometryContext) => Result,
): (context: GeometryContext) => Result {
  return (context) => {
    let result = context.caches.get(compute) as Result | undefined;
    if (result === undefined) {
      result = compute(context);
      context.caches.set(compute, result);
    }
    return result;
  };
}

type RecordFunction<Result> = (record: IfcRecord, context: GeometryContext) => Result;

/**
 * Makes `compute` run once for all records with the same key. The cache is emptied when it holds
 * `maxResultCount` results. Callers share a result and must not mutate it.
 */
export function memoizeByRecordKey<Result>(
  getKey: (record: IfcRecord) => number | string,
  compute: RecordFunction<Result>,
  maxResultCount = Infinity,
): RecordFunction<Result> {
  const getResults = memoizeByContext(() => new Map<number | string, Result>());
  return (record, context) => {
    const results = getResults(context);
    const key = getKey(record);
    if (results.has(key)) return results.get(key) as Result;
    const result = compute(record, context);
    if (results.size >= maxResultCount) results.clear();
    results.set(key, result);
    return result;
  };
}

export function memoizeByRecord<Result>(compute: RecordFunction<Result>): RecordFunction<Result> {
  return memoizeByRecordKey((record) => record.id, compute);
}
