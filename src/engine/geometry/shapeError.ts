import { isOutOfMemoryError } from '../outOfMemory';
import type { IfcRecord } from '../step/ifcRecord';
import { KernelNotLoadedError } from './booleans/booleanKernel';

/** A shape that cannot be built. It costs one element, and the user reads `message` as the reason. */
export class ShapeError extends Error {
  override readonly name = 'ShapeError';
}

export const SHAPE_PROBLEMS = {
  empty: 'Its shape has no surface, or is cut away completely.',
  notANumber: 'Its shape has a coordinate that is not a number.',
  missingFaces: 'Some of its faces are missing from the file.',
  missingItems: 'Its shape, or a part of it, is missing from the file or nested too deeply.',
  nestedPlacement: 'Its position refers to itself, or is nested too deeply.',
  nestedShape: 'Its shape contains itself, or is nested too deeply.',
  tooManyCuts: 'Its shape has too many cuts, or is cut from itself.',
  uncut: 'An opening or cut is too complex to make on this device, so it is drawn uncut.',
  tooManyParts: 'Its shape has too many parts to draw.',
  unbuiltCutter: (reason: string): string => `An opening or cut is left out. ${reason}`,
  unexpected: (detail: string): string => `Its shape couldn't be built (${detail}).`,
};

/**
 * The reason to show for an error that one shape caused. Errors that concern the whole job, such
 * as running out of memory, are thrown again.
 */
export function getShapeProblem(error: unknown): string {
  if (error instanceof ShapeError) return error.message;
  if (error instanceof KernelNotLoadedError || isOutOfMemoryError(error)) throw error;
  const isStackOverflow = /call stack|recursion/i.test(String(error));
  return isStackOverflow ? SHAPE_PROBLEMS.nestedShape : SHAPE_PROBLEMS.unexpected(String(error));
}

export function createUnsupportedError(record: IfcRecord): ShapeError {
  return new ShapeError(`Lintel can't draw this kind of shape (${record.className}).`);
}

export function createInvalidAttributeError(record: IfcRecord, attributeName: string): ShapeError {
  return new ShapeError(
    `The file gives no usable ${attributeName} for this shape (${record.className} #${record.id}).`,
  );
}
