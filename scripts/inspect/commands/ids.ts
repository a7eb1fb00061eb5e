import { statSync } from 'node:fs';
import { getRunState, type SpecificationResult } from '../../../src/engine/ids/idsResult';
import { runIds } from '../../../src/engine/ids/runIds';
import { measureTask, type Measurement } from '../measureTask';
import { prepareStepFile } from '../modelFile';
import { NodeJobContext } from '../nodeJobContext';

type FailureRow = [specificationIndex: number, sortRank: number, entityId: number];

async function runIdsJob(
  idsPath: string,
  modelPath: string,
  context: NodeJobContext,
): Promise<SpecificationResult[]> {
  const idsFile = { path: idsPath, sizeBytes: statSync(idsPath).size };
  return runIds({ idsFile, stepFile: await prepareStepFile(modelPath, context) }, context);
}

export async function inspectIds(idsPath: string, modelPath: string): Promise<object> {
  const failedIdLists: (number[] | undefined)[] = [];
  const context = new NodeJobContext({
    onRows(tableName, rowsJson): void {
      if (tableName !== 'ids_failures') return;
      for (const [specificationIndex, , entityId] of JSON.parse(rowsJson) as FailureRow[]) {
        (failedIdLists[specificationIndex] ??= []).push(entityId);
      }
    },
  });
  const results = await runIdsJob(idsPath, modelPath, context);
  return {
    passed: getRunState(results) === 'pass',
    specs: results.map(({ name, applicableCount, state }, index) => ({
      name,
      applicableCount,
      failedIds: (failedIdLists[index] ?? []).sort((first, second) => first - second),
      passed: state === 'pass',
      state,
    })),
  };
}

export function timeIds(modelPath: string, idsPath: string): Promise<Measurement> {
  return measureTask(() => runIdsJob(idsPath, modelPath, new NodeJobContext()));
}
