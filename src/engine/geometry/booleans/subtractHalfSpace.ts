import { flipPlane, type Plane } from './plane';
import { PlaneSection } from './planeSection';
import type { Face, Polyhedron } from './polyhedron';
import { BEHIND, IN_FRONT, VertexSides } from './vertexSides';

/** The part of `solid` in front of `plane`, with a cap on the cut. It shares `solid.positions`. */
export function subtractHalfSpace(solid: Polyhedron, plane: Plane): Polyhedron {
  const boundary = flipPlane(plane);
  const vertexSides = new VertexSides(solid, boundary);
  const section = new PlaneSection(solid, boundary, vertexSides, false);
  const faces: Face[] = [];
  let allSides = 0;
  for (const face of solid.faces) {
    const sides = vertexSides.classifyVertices(face.edges);
    allSides |= sides;
    if (sides === BEHIND) faces.push(face);
    else if (sides & BEHIND) {
      faces.push({ edges: section.clipFace(face.edges, null).edges, color: face.color });
    }
  }
  if (!(allSides & IN_FRONT)) return solid;
  faces.push({ edges: section.getCapEdges(), color: undefined });
  return { ...solid, faces };
}
