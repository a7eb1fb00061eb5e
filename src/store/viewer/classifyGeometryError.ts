import { VIEWER_TEXT } from '../../constants/text/viewerText';
import { UserFacingError } from '../../engine/userFacingError';
import { EngineOutOfMemoryError } from '../../services/engine/engineHost';

export class GeometryTooLargeError extends UserFacingError {
  constructor() {
    super(VIEWER_TEXT.geometryTooLarge);
  }
}

/** Returns a `GeometryTooLargeError` if a lack of memory explains `error`, and otherwise `error`. */
export function classifyGeometryError(error: unknown): unknown {
  // A failed array allocation and an exceeded `GeometryBudget` both throw a RangeError.
  const isOutOfMemory = error instanceof EngineOutOfMemoryError || error instanceof RangeError;
  return isOutOfMemory ? new GeometryTooLargeError() : error;
}
