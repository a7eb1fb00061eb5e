import type { Mesh } from '../forms/mesh';
import type { Transform } from '../forms/transform';
import type { GeometryContext } from '../geometryContext';
import { createDisplayMesh, type DisplayMesh } from './displayMesh';

/** A mesh that many parts can place. It is triangulated when first drawn, as an opening never is. */
export class SharedMesh {
  private displayMesh: DisplayMesh | null = null;

  constructor(readonly mesh: Mesh) {}

  getDisplayMesh(context: GeometryContext): DisplayMesh {
    return (this.displayMesh ??= createDisplayMesh(this.mesh, context));
  }
}

export interface PlacedMesh {
  geometry: SharedMesh;
  transform: Transform;
}
