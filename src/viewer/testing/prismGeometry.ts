import { Line3, ShapeUtils, Triangle, Vector2, Vector3 } from 'three';
import type { ElementGeometry } from '../model/elementGeometry';

/** An upright prism from the ground up to `height`. `outline` is x, y pairs. */
export function createPrismGeometry(outline: number[], height: number): ElementGeometry {
  const corners = Array.from({ length: outline.length / 2 }, (_, index) =>
    new Vector2().fromArray(outline, index * 2),
  );
  const [bottom, top] = [0, height].map((z) => corners.map(({ x, y }) => new Vector3(x, y, z)));
  const sides = corners.map((_, index) => [index, (index + 1) % corners.length]);
  return {
    edges: sides.flatMap(([a, b]) => [
      new Line3(bottom[a], bottom[b]),
      new Line3(top[a], top[b]),
      new Line3(bottom[a], top[a]),
    ]),
    triangles: [
      ...sides.flatMap(([a, b]) => [
        new Triangle(bottom[a], bottom[b], top[b]),
        new Triangle(bottom[a], top[b], top[a]),
      ]),
      ...ShapeUtils.triangulateShape(corners, []).flatMap(([a, b, c]) => [
        new Triangle(top[a], top[b], top[c]),
        new Triangle(bottom[c], bottom[b], bottom[a]),
      ]),
    ],
  };
}
