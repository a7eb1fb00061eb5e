import type { Bounds } from '../../mesh/meshChunk';
import { getCenter, measureBounds } from '../forms/bounds';

interface Measures {
  bounds: Bounds;
  area: number;
  /** The signed sum about the centre of `bounds`: positive for a solid that faces outward. */
  volume: number;
}

export function measureTriangles(
  positions: readonly number[],
  triangles: readonly number[],
): Measures {
  const bounds = measureBounds(positions);
  const center = getCenter(bounds);
  let doubleArea = 0;
  let sextupleVolume = 0;
  for (let index = 0; index < triangles.length; index += 3) {
    const a = triangles[index] * 3;
    const b = triangles[index + 1] * 3;
    const c = triangles[index + 2] * 3;
    const ax = positions[a];
    const ay = positions[a + 1];
    const az = positions[a + 2];
    const ux = positions[b] - ax;
    const uy = positions[b + 1] - ay;
    const uz = positions[b + 2] - az;
    const vx = positions[c] - ax;
    const vy = positions[c + 1] - ay;
    const vz = positions[c + 2] - az;
    const x = uy * vz - uz * vy;
    const y = uz * vx - ux * vz;
    const z = ux * vy - uy * vx;
    doubleArea += Math.sqrt(x * x + y * y + z * z);
    sextupleVolume += x * (ax - center[0]) + y * (ay - center[1]) + z * (az - center[2]);
  }
  return { bounds, area: doubleArea / 2, volume: sextupleVolume / 6 };
}
