import type { ShapeRow } from '../../../src/engine/geometry/chunks/shapeRow';
import {
  measureShapes,
  readChunks,
  readShapeRow,
} from '../../../src/engine/geometry/testing/readMeshFile';
import { MESH_PATH, runMeshJob } from '../meshJob';
import { NodeJobContext } from '../nodeJobContext';

export async function inspectShapes(filePath: string): Promise<object> {
  const batches: ShapeRow[][] = [];
  const context = new NodeJobContext({
    onRows: (_tableName, rowsJson) => void batches.push(JSON.parse(rowsJson)),
  });
  await runMeshJob(filePath, context);
  const chunks = readChunks(context.readFile(MESH_PATH));
  const problemRows = batches
    .flat()
    .map(readShapeRow)
    .filter((row) => row.problem);
  const listProblems = (isDrawn: boolean): object[] =>
    problemRows
      .filter((row) => row.triangleCount > 0 === isDrawn)
      .map(({ id, problem }) => ({ id, reason: problem }));
  return {
    shapes: measureShapes(chunks).map((shape) => ({ ...shape, volume: Math.abs(shape.volume) })),
    undrawn: listProblems(false),
    incomplete: listProblems(true),
    drawCallCount: chunks
      .flatMap((chunk) => [chunk.opaqueIndices, chunk.transparentIndices, chunk.edgeIndices])
      .filter((indices) => indices.length > 0).length,
  };
}
