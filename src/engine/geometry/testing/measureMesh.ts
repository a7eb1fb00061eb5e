import { createDisplayMesh } from '../display/displayMesh';
import type { Mesh } from '../forms/mesh';
import { measureTriangles } from './measureTriangles';

/** Measures a mesh in metres as it would be drawn. `volume` is negative when it is inside out. */
export function measureMesh(mesh: Mesh) {
  const display = createDisplayMesh(mesh, { pointTolerance: 1e-6, chordTolerance: 0.002 });
  const triangles = Array.from(display.triangles, (vertex) => display.sourceVertices[vertex]);
  const { bounds, area, volume } = measureTriangles(display.positions, triangles);
  return {
    ...bounds,
    area,
    volume,
    isClosed: display.isClosed,
    triangleCount: display.triangles.length / 3,
    edgeCount: display.edges.length / 2,
  };
}
