import type { Manifold, ManifoldToplevel, Vec2 } from 'manifold-3d';
import { measureFaces } from '../display/measureFaces';
import { repairMesh } from '../display/repairMesh';
import { computeLoopNormal, projectVertices } from '../forms/loop';
import { Mesh } from '../forms/mesh';
import type { GeometryContext } from '../geometryContext';
import { getBooleanKernel } from './booleanKernel';

type BooleanOperation = 'union' | 'difference' | 'intersection';

/** Runs manifold-3d. Returns null when it is unavailable, or an operand is not a closed solid. */
export function computeGeneralBoolean(
  operation: BooleanOperation,
  operands: Mesh[],
  context: GeometryContext,
): Mesh | null {
  const isWatertight = (mesh: Mesh): boolean =>
    repairMesh(mesh, context.pointTolerance).borderCount === 0;
  const kernel = operands.every(isWatertight) ? getBooleanKernel() : null;
  if (!kernel) return null;

  const solids: Manifold[] = [];
  try {
    for (const operand of operands) solids.push(createManifold(kernel, operand, context));
    solids.push(kernel.Manifold[operation](solids));
    const result = readManifold(solids[operands.length]);
    result.isSmooth = operands.some((operand) => operand.isSmooth);
    result.problem = operands.find((operand) => operand.problem)?.problem ?? null;
    return result;
  } catch (error) {
    if (error instanceof kernel.ManifoldError) return null;
    throw error;
  } finally {
    for (const solid of solids) solid.delete();
  }
}

function createManifold(kernel: ManifoldToplevel, mesh: Mesh, context: GeometryContext): Manifold {
  repairMesh(mesh, context.pointTolerance);
  const { volume } = measureFaces(mesh, context.pointTolerance);
  const triangles: number[] = [];
  for (let face = 0; face < mesh.faceCount; face++) {
    for (const vertex of triangulateExactly(kernel, mesh, face)) triangles.push(vertex);
  }
  if (volume < 0) triangles.reverse();
  return new kernel.Manifold(
    new kernel.Mesh64({
      numProp: 3,
      vertProperties: Float64Array.from(mesh.positions),
      triVerts: Uint32Array.from(triangles),
    }),
  );
}

/** Unlike earcut, the kernel's triangulator keeps collinear vertices, so every edge keeps its twin. */
function triangulateExactly(kernel: ManifoldToplevel, mesh: Mesh, face: number): number[] {
  const { positions } = mesh;
  const loops = mesh.listLoops(face).filter((loop) => loop.length > 2);
  const vertices = loops.flat();
  if (vertices.length <= 3) return vertices;

  const normal = computeLoopNormal(positions, loops[0]);
  const polygons = loops.map((loop) =>
    loop.map((vertex) => projectVertices(positions, [vertex], normal) as Vec2),
  );
  return kernel
    .triangulate(polygons)
    .flatMap((triangle) => triangle.map((index) => vertices[index]));
}

function readManifold(solid: Manifold): Mesh {
  const { vertProperties, triVerts } = solid.getMesh64();
  const mesh = new Mesh();
  mesh.positions = Array.from(vertProperties);
  for (let index = 0; index < triVerts.length; index += 3) {
    mesh.addTriangle(triVerts[index], triVerts[index + 1], triVerts[index + 2]);
  }
  return mesh;
}
