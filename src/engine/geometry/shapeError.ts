import type { IfcRecord } from '../step/ifcRecord';

/** A shape that cannot be built. It costs one element, and the user reads `message` as the reason. */
export class ShapeError extends Error {
  override readonly name = 'ShapeError';
}

export function createUnsupportedError(record: IfcRecord): ShapeError {
  return new ShapeError(`Lintel can't draw this kind of shape (${record.className}).`);
}

export function createInvalidAttributeError(record: IfcRecord, attributeName: string): ShapeError {
  return new ShapeError(
    `The file gives no usable ${attributeName} for this shape (${record.className} #${record.id}).`,
  );
}
