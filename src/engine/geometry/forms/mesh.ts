import { createDoubleArray } from '../../doubleArray';
import { isMirroring, transformPositions, type Transform } from './transform';

/**
 * A polygon mesh in the file's length unit. A face is a planar outer loop, counter-clockwise seen
 * from outside, followed by its holes. Faces stay polygons until they are drawn, so cuts and edge
 * detection never see a triangulation's diagonals.
 */
export class Mesh {
  /** x, y and z of each vertex. Coincident vertices are welded later, so builders may repeat them. */
  positions = createDoubleArray();
  /** The vertex index of each corner of each loop. */
  corners: number[] = [];
  /** Loop `n` spans `corners` from `loopStarts[n]` to `loopStarts[n + 1]`. */
  loopStarts: number[] = [0];
  /** Face `n` spans the loops from `faceStarts[n]` to `faceStarts[n + 1]`. */
  faceStarts: number[] = [0];
  /** Packed colours by face index. A face without an entry takes its item's colour. */
  faceColors: (number | undefined)[] | null = null;
  /** True when every shallow angle between faces comes from faceting a curved surface. */
  isSmooth = false;
  /** Why a cut or a face is missing, in the user's words. */
  problem: string | null = null;

  get vertexCount(): number {
    return this.positions.length / 3;
  }

  get faceCount(): number {
    return this.faceStarts.length - 1;
  }

  /** Returns the new vertex's index. */
  addVertex(x: number, y: number, z: number): number {
    return this.positions.push(x, y, z) / 3 - 1;
  }

  addTriangle(a: number, b: number, c: number): void {
    this.corners.push(a, b, c);
    this.endFace();
  }

  addQuad(a: number, b: number, c: number, d: number): void {
    this.corners.push(a, b, c, d);
    this.endFace();
  }

  /** Ends the loop whose corners were pushed last, and its face. */
  endFace(): void {
    this.loopStarts.push(this.corners.length);
    this.faceStarts.push(this.loopStarts.length - 1);
  }

  /** Each of `holes` must wind opposite to `outer`; `orientHoles` ensures that. */
  addFace(outer: readonly number[], holes?: readonly (readonly number[])[]): void {
    this.pushCorners(outer);
    for (let index = 0; holes && index < holes.length; index++) {
      this.loopStarts.push(this.corners.length);
      this.pushCorners(holes[index]);
    }
    this.endFace();
  }

  /** Colours the faces from `firstFaceIndex` to the last one. */
  colorFacesFrom(firstFaceIndex: number, color: number | undefined): void {
    if (color === undefined) return;
    this.faceColors ??= [];
    for (let face = firstFaceIndex; face < this.faceCount; face++) this.faceColors[face] = color;
  }

  clone(): Mesh {
    const copy = new Mesh();
    copy.positions = this.positions.slice();
    copy.corners = this.corners.slice();
    copy.loopStarts = this.loopStarts.slice();
    copy.faceStarts = this.faceStarts.slice();
    copy.faceColors = this.faceColors?.slice() ?? null;
    copy.isSmooth = this.isSmooth;
    copy.problem = this.problem;
    return copy;
  }

  addMesh(other: Mesh): void {
    const { vertexCount, faceCount } = this;
    const cornerCount = this.corners.length;
    const loopCount = this.loopStarts.length - 1;
    for (const coordinate of other.positions) this.positions.push(coordinate);
    for (const vertex of other.corners) this.corners.push(vertexCount + vertex);
    for (const start of other.loopStarts.slice(1)) this.loopStarts.push(cornerCount + start);
    for (const start of other.faceStarts.slice(1)) this.faceStarts.push(loopCount + start);
    other.faceColors?.forEach((color, face) => {
      (this.faceColors ??= [])[faceCount + face] = color;
    });
    this.isSmooth ||= other.isSmooth;
    this.problem ??= other.problem;
  }

  /** Transforms in place. Faces still point outward after a mirroring `transform`. */
  applyTransform(transform: Transform): this {
    transformPositions(this.positions, transform);
    return isMirroring(transform) ? this.reverseFaces() : this;
  }

  reverseFaces(): this {
    for (let face = 0; face < this.faceCount; face++) this.reverseFace(face);
    return this;
  }

  reverseFace(face: number): void {
    const { faceStarts } = this;
    for (let loop = faceStarts[face]; loop < faceStarts[face + 1]; loop++) this.reverseLoop(loop);
  }

  reverseLoop(loop: number): void {
    const { corners, loopStarts } = this;
    for (let low = loopStarts[loop], high = loopStarts[loop + 1] - 1; low < high; low++, high--) {
      const vertex = corners[low];
      corners[low] = corners[high];
      corners[high] = vertex;
    }
  }

  /** The vertex indices of each loop of `face`. */
  listLoops(face: number): number[][] {
    const { corners, loopStarts, faceStarts } = this;
    const loops: number[][] = [];
    for (let loop = faceStarts[face]; loop < faceStarts[face + 1]; loop++) {
      loops.push(corners.slice(loopStarts[loop], loopStarts[loop + 1]));
    }
    return loops;
  }

  private pushCorners(vertices: readonly number[]): void {
    for (let index = 0; index < vertices.length; index++) this.corners.push(vertices[index]);
  }
}
