import { area, difference, FillRule, type Path64 } from 'clipper2-ts';
import { areOverlapping, measureBounds } from '../forms/bounds';
import { chainLoops, listLoopEdges } from '../forms/loop';
import {
  createScaling,
  IDENTITY,
  invertTransform,
  multiplyTransforms,
  transformPoint,
} from '../forms/transform';
import { getVertex } from '../forms/vector';
import { createFrame } from '../placement/axisPlacement';
import { findFacePlane, type Plane } from './plane';
import { PlaneSection } from './planeSection';
import type { Face, Polyhedron } from './polyhedron';
import { BEHIND, IN_FRONT, VertexSides } from './vertexSides';

/** Clipper works in integers; this many of its steps make one plane tolerance. */
const STEPS_PER_TOLERANCE = 1000;
const MAX_SLIVER_WIDTH = 20 * STEPS_PER_TOLERANCE;
/** An excavation's top follows the ground only to an exporter's rounding, so it is sectioned deeper. */
const SECTION_DEPTH_TOLERANCES = 20;

/**
 * Removes from each face, in 2D, the section that its plane makes through `volume`. It adds no
 * reveals, so it suits a surface such as terrain, and `volume` can be of any complexity.
 */
export function subtractFromSurface(surface: Polyhedron, volume: Polyhedron): Polyhedron {
  const { positions, tolerance } = surface;
  const volumeBounds = measureBounds(volume.positions);
  const faces = surface.faces.map((face): Face => {
    const faceBounds = measureBounds(face.edges.flatMap((vertex) => getVertex(positions, vertex)));
    const plane = findFacePlane(positions, face.edges, tolerance);
    if (!plane || !areOverlapping(faceBounds, volumeBounds)) return face;
    return { edges: subtractSection(surface, face, volume, plane), color: face.color };
  });
  return { ...surface, faces };
}

function subtractSection(
  surface: Polyhedron,
  face: Face,
  volume: Polyhedron,
  plane: Plane,
): number[] {
  const { positions } = surface;
  const step = surface.tolerance / STEPS_PER_TOLERANCE;
  const frame = createFrame(getVertex(positions, face.edges[0]), plane.normal, null);
  const gridToModel = multiplyTransforms(frame, createScaling(step, step, step));
  const modelToGrid = invertTransform(gridToModel) ?? IDENTITY;
  const projectLoop = (source: number[], loop: number[]): Path64 =>
    loop.map((vertex) => {
      const [x, y] = transformPoint(getVertex(source, vertex), modelToGrid);
      return { x: Math.round(x), y: Math.round(y) };
    });

  const faceLoops = chainLoops(face.edges, positions.length / 3);
  const facePaths = faceLoops.map((loop) => projectLoop(positions, loop));
  const sectionPaths = listNearSectionLoops(volume, plane).map((loop) =>
    projectLoop(volume.positions, loop),
  );
  // The face keeps its own vertices, so it stays joined to its neighbours.
  const faceVertices = faceLoops.flat();
  const verticesByPoint = new Map(
    facePaths.flat().map(({ x, y }, index) => [`${x},${y}`, faceVertices[index]]),
  );
  const addVertex = (x: number, y: number): number =>
    positions.push(...transformPoint([x, y, 0], gridToModel)) / 3 - 1;
  return difference(facePaths, sectionPaths, FillRule.NonZero)
    .filter((path) => !isSliver(path))
    .flatMap((path) =>
      listLoopEdges(path.map(({ x, y }) => verticesByPoint.get(`${x},${y}`) ?? addVertex(x, y))),
    );
}

function isSliver(path: Path64): boolean {
  const perimeter = path.reduce((sum, { x, y }, index) => {
    const next = path[(index + 1) % path.length];
    return sum + Math.hypot(next.x - x, next.y - y);
  }, 0);
  return 2 * Math.abs(area(path)) < perimeter * MAX_SLIVER_WIDTH;
}

/** The sections just in front of `plane` and just behind it, whichever way the face is wound. */
function listNearSectionLoops(volume: Polyhedron, { normal, offset }: Plane): number[][] {
  const depth = SECTION_DEPTH_TOLERANCES * volume.tolerance;
  return [-depth, depth].flatMap((shift) =>
    listSectionLoops(volume, { normal, offset: offset + shift }),
  );
}

function listSectionLoops(volume: Polyhedron, plane: Plane): number[][] {
  const vertexSides = new VertexSides(volume, plane);
  const section = new PlaneSection(volume, plane, vertexSides, false);
  for (const { edges } of volume.faces) {
    const sides = vertexSides.classifyVertices(edges);
    if (sides !== BEHIND && sides !== IN_FRONT) section.clipFace(edges, null);
  }
  return chainLoops(section.getCapEdges(), volume.positions.length / 3);
}
