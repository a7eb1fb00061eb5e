import { PNG } from 'pngjs';
import { buildMark, type Face, type Point, type Shade } from './mark';

export interface IconDesign {
  size: number;
  /** The mark's height, as a share of `size`. */
  markScale: number;
  /** `#RRGGBB` or `#RRGGBBAA`, as are the shades. */
  background: string;
  /** As a share of `size`. */
  cornerRadius: number;
  shades: Record<Shade, string>;
}

const SAMPLES_PER_AXIS = 3;
const TRANSPARENT = '#00000000';
const MARK = buildMark();

function isInsideFace([x, y]: Point, { corners }: Face): boolean {
  return corners.every(([startX, startY], index) => {
    const [endX, endY] = corners[(index + 1) % corners.length];
    return (endX - startX) * (y - startY) >= (endY - startY) * (x - startX);
  });
}

function isInsideTile([x, y]: Point, cornerRadius: number): boolean {
  const getOverhang = (value: number): number => Math.max(Math.abs(value) - 0.5 + cornerRadius, 0);
  return Math.hypot(getOverhang(x), getOverhang(y)) <= cornerRadius;
}

function sampleColor(design: IconDesign, column: number, row: number): string {
  const x = column / design.size - 0.5;
  const y = row / design.size - 0.5;
  const markPoint: Point = [x / design.markScale, y / design.markScale];
  const face = MARK.findLast((candidate) => isInsideFace(markPoint, candidate));
  if (face) return design.shades[face.shade];
  return isInsideTile([x, y], design.cornerRadius) ? design.background : TRANSPARENT;
}

/** Weights the samples by their alpha, so that transparent ones leave no dark fringe. */
function averageColors(colors: string[]): number[] {
  const sums = [0, 0, 0];
  let alphaSum = 0;
  for (const color of colors) {
    const channels = Buffer.from(color.slice(1).padEnd(8, 'F'), 'hex');
    for (const index of sums.keys()) sums[index] += channels[index] * channels[3];
    alphaSum += channels[3];
  }
  return [...sums.map((sum) => sum / (alphaSum || 1)), alphaSum / colors.length].map(Math.round);
}

export function renderIcon(design: IconDesign): Buffer {
  const { size } = design;
  const image = new PNG({ width: size, height: size });
  const offsets = Array.from(
    { length: SAMPLES_PER_AXIS },
    (_, index) => (index + 0.5) / SAMPLES_PER_AXIS,
  );
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const samples = offsets.flatMap((offsetY) =>
        offsets.map((offsetX) => sampleColor(design, column + offsetX, row + offsetY)),
      );
      image.data.set(averageColors(samples), (row * size + column) * 4);
    }
  }
  return PNG.sync.write(image);
}
