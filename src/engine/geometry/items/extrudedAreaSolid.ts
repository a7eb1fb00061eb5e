import type { IfcRecord } from '../../step/ifcRecord';
import { readDirection, requireNumber, requireRecord } from '../attributes';
import { Mesh } from '../forms/mesh';
import type { Profile, Ring } from '../forms/profile';
import type { Vector3 } from '../forms/vector';
import type { GeometryContext } from '../geometryContext';
import { readAxisPlacement } from '../placement/axisPlacement';
import { buildProfile } from '../profiles/buildProfile';

export function buildExtrudedAreaSolid(solid: IfcRecord, context: GeometryContext): Mesh {
  const profile = buildProfile(requireRecord(solid, 'SweptArea'), context);
  const position = readAxisPlacement(solid.getRecord('Position'), context);
  const direction = readDirection(solid, 'ExtrudedDirection', context) ?? [0, 0, 1];
  const depth = requireNumber(solid, 'Depth');
  const offset: Vector3 = [direction[0] * depth, direction[1] * depth, direction[2] * depth];
  return extrudeProfile(profile, offset).applyTransform(position);
}

/** Sweeps `profile` from the XY plane along `offset`. */
export function extrudeProfile({ regions, isOpen }: Profile, offset: Vector3): Mesh {
  const mesh = new Mesh();
  for (const { outer, holes } of regions) {
    const outerLoops = addSideFaces(mesh, outer, offset, isOpen);
    const holeLoops = holes.map((hole) => addSideFaces(mesh, hole, offset, isOpen));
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
  return offset[2] < 0 ? mesh.reverseFaces() : mesh;
}

/** Sweeps a polygon, given as a flat list of x and y, up the Z axis. */
export function extrudePolygon(points: number[], height: number): Mesh {
  const region = { outer: { points, smoothFlags: [] }, holes: [] };
  return extrudeProfile({ regions: [region], isOpen: false }, [0, 0, height]);
}

interface CapLoops {
  bottom: number[];
  top: number[];
}

function addSideFaces(mesh: Mesh, ring: Ring, offset: Vector3, isOpen: boolean): CapLoops {
  const { points } = ring;
  const bottom: number[] = [];
  const top: number[] = [];
  for (let index = 0; index < points.length; index += 2) {
    bottom.push(mesh.addVertex(points[index], points[index + 1], 0));
    top.push(mesh.addVertex(points[index] + offset[0], points[index + 1] + offset[1], offset[2]));
  }
  const sideCount = isOpen ? bottom.length - 1 : bottom.length;
  for (let side = 0; side < sideCount; side++) {
    const next = (side + 1) % bottom.length;
    mesh.addQuad(bottom[side], bottom[next], top[next], top[side]);
  }
  mesh.isSmooth ||= ring.smoothFlags.includes(true);
  return { bottom: bottom.reverse(), top };
}
