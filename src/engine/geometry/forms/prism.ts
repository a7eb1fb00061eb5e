import { Mesh } from './mesh';
import type { Profile, Ring } from './profile';

interface CapLoops {
  bottom: number[];
  top: number[];
}

/** Sweeps `profile` from the XY plane up the Z axis. */
export function extrudeProfile({ regions, isOpen }: Profile, height: number): Mesh {
  const mesh = new Mesh();
  for (const { outer, holes } of regions) {
    const outerLoops = addSideFaces(mesh, outer, height, isOpen);
    const holeLoops = holes.map((hole) => addSideFaces(mesh, hole, height, isOpen));
    if (isOpen) continue;
    mesh.addFace(
      outerLoops.bottom,
      holeLoops.map((loops) => loops.bottom),
    );
    mesh.addFace(
      outerLoops.top,
      holeLoops.map((loops) => loops.top),
    );
  }
  return mesh;
}

/** Sweeps a polygon, given as a flat list of x and y, up the Z axis. */
export function extrudePolygon(points: number[], height: number): Mesh {
  const region = { outer: { points, smoothFlags: [] }, holes: [] };
  return extrudeProfile({ regions: [region], isOpen: false }, height);
}

function addSideFaces(mesh: Mesh, ring: Ring, height: number, isOpen: boolean): CapLoops {
  const { points } = ring;
  const bottom: number[] = [];
  const top: number[] = [];
  for (let index = 0; index < points.length; index += 2) {
    bottom.push(mesh.addVertex(points[index], points[index + 1], 0));
    top.push(mesh.addVertex(points[index], points[index + 1], height));
  }
  const sideCount = isOpen ? bottom.length - 1 : bottom.length;
  for (let side = 0; side < sideCount; side++) {
    const next = (side + 1) % bottom.length;
    mesh.addQuad(bottom[side], bottom[next], top[next], top[side]);
  }
  mesh.isSmooth ||= ring.smoothFlags.includes(true);
  return { bottom: bottom.reverse(), top };
}
