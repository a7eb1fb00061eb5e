import { BEHIND, classifyEdges, flipPlane, IN_FRONT, type Plane } from './plane';
import { PlaneSection } from './planeSection';
import type { Face, Polyhedron } from './polyhedron';

/** The part of `solid` in front of `plane`, with a cap on the cut. It shares `solid.positions`. */
export function subtractHalfSpace(solid: Polyhedron, plane: Plane): Polyhedron {
  const boundary = flipPlane(plane);
  const section = new PlaneSection(solid, boundary, false);
  const faces: Face[] = [];
  let allSides = 0;
  for (const face of solid.faces) {
    const sides = classifyEdges(boundary, solid.positions, face.edges, solid.tolerance);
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
