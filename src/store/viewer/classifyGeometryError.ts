import { VIEWER_TEXT } from '../../constants/text/viewerText';
import { UserFacingError } from '../../engine/userFacingError';
import { EngineOutOfMemoryError } from '../../services/engine/engineHost';

/** Returns "Geometry too large" if a lack of memory explains `error`, and otherwise `error` itself. */
export function classifyGeometryError(error: unknown): unknown {
  // A failed array allocation and an exceeded `GeometryBudget` both throw a RangeError.
  const isOutOfMemory = error instanceof EngineOutOfMemoryError || error instanceof RangeError;
  return isOutOfMemory ? new UserFacingError(VIEWER_TEXT.geometryTooLarge) : error;
}
