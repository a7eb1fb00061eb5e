/** sRGB red, green, blue and opacity as the four bytes of an int32, red lowest. */
export type PackedColor = number;

function convertToByte(fraction: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 255);
}

/** Some exporters make glass fully transparent, which would leave it invisible. */
const MIN_OPACITY = 0.15;

/** Each component is between 0 and 1. */
export function packColor(red: number, green: number, blue: number, opacity = 1): PackedColor {
  return (
    convertToByte(red) |
    (convertToByte(green) << 8) |
    (convertToByte(blue) << 16) |
    (convertToByte(Math.max(opacity, MIN_OPACITY)) << 24)
  );
}

export function isOpaque(color: PackedColor): boolean {
  return color >>> 24 === 255;
}
