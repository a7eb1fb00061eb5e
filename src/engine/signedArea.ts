/** The area of a flat list of x and y; positive when counter-clockwise. */
export function getSignedArea(points: readonly number[]): number {
  let doubleArea = 0;
  for (let offset = 4; offset < points.length; offset += 2) {
    doubleArea +=
      (points[offset - 2] - points[0]) * (points[offset + 1] - points[1]) -
      (points[offset - 1] - points[1]) * (points[offset] - points[0]);
  }
  return doubleArea / 2;
}
