import { checkPartCount } from '../../curves/math/sizeLimit';
import { getDotProduct, getDistance, subtractVectors } from '../../curves/math/vector';
import { Mesh } from '../../forms/mesh';
import type { Profile } from '../../forms/profile';
import { getColumn, transformPoint, type Transform } from '../../forms/transform';
import type { Vector3 } from '../../forms/vector';
import { listRingPoints, listRings, type Tolerances } from '../../profiles/math/rings';
import { addPoint, addSkewQuad } from './skewQuad';

/** A profile in the XY plane of `frame`, which may be sheared or stretched. */
export interface Section {
  profile: Profile;
  frame: Transform;
}

/** Adds the section's vertices, and returns their indices for each ring. */
function addSectionVertices(mesh: Mesh, section: Section): number[][] {
  return listRings(section.profile).map((ring) =>
    listRingPoints(ring).map((point) => addPoint(mesh, transformPoint(point, section.frame))),
  );
}

/** Adds faces that point along the section's Z axis. */
export function addSectionFaces(mesh: Mesh, section: Section): void {
  for (const region of section.profile.regions) {
    const profile = { regions: [region], isOpen: false };
    const [outer, ...holes] = addSectionVertices(mesh, { profile, frame: section.frame });
    mesh.addFace(outer, holes);
  }
}

function addSideFaces(mesh: Mesh, sections: Section[], tolerances: Tolerances): void {
  const { isOpen } = sections[0].profile;
  let previousRings = addSectionVertices(mesh, sections[0]);
  for (const section of sections.slice(1)) {
    const rings = addSectionVertices(mesh, section);
    rings.forEach((ring, ringIndex) => {
      const previous = previousRings[ringIndex];
      for (let index = 0; index < ring.length - (isOpen ? 1 : 0); index++) {
        const next = (index + 1) % ring.length;
        addSkewQuad(mesh, [previous[index], previous[next], ring[next], ring[index]], tolerances);
      }
    });
    previousRings = rings;
  }
}

function listSectionPoints({ profile, frame }: Section): Vector3[] {
  return listRingPoints(profile.regions[0].outer).map((point) => transformPoint(point, frame));
}

function areSameSection(first: Section, second: Section, tolerance: number): boolean {
  const firstPoints = listSectionPoints(first);
  const secondPoints = listSectionPoints(second);
  return (
    firstPoints.length === secondPoints.length &&
    firstPoints.every((point, index) => getDistance(point, secondPoints[index]) < tolerance)
  );
}

/** True when the profile moves against the Z axis of its frame, which turns the loft inside out. */
function isMovingBackward(first: Section, second: Section): boolean {
  const origin = getColumn(first.frame, 3);
  const zAxis = getColumn(first.frame, 2);
  return (
    listSectionPoints(second).reduce(
      (sum, point) => sum + getDotProduct(subtractVectors(point, origin), zAxis),
      0,
    ) < 0
  );
}

/**
 * Joins sections into a solid, or a surface for open profiles. The two or more sections of each of
 * `spans` have the same vertex counts, and a span starts where the one before it ends.
 */
export function buildLoft(spans: Section[][], tolerances: Tolerances): Mesh {
  const mesh = new Mesh();
  const sections = spans.flat();
  const first = sections[0];
  const last = sections[sections.length - 1];
  const endRings = [...listRings(first.profile), ...listRings(last.profile)];
  const endVertexCount = endRings.reduce((sum, ring) => sum + ring.smoothFlags.length, 0);
  checkPartCount((sections.length * endVertexCount) / 2);
  if (!first.profile.isOpen && !areSameSection(first, last, tolerances.pointTolerance)) {
    addSectionFaces(mesh, first);
    mesh.reverseFaces();
    addSectionFaces(mesh, last);
  }
  for (const span of spans) addSideFaces(mesh, span, tolerances);
  mesh.isSmooth ||= endRings.some((ring) => ring.smoothFlags.includes(true));
  return isMovingBackward(first, sections[1]) ? mesh.reverseFaces() : mesh;
}
