import { COMMON_TEXT } from '../constants/text/commonText';
import { UserFacingError } from '../engine/userFacingError';

interface ErrorDescription {
  message: string;
  detail: string | null;
}

export function describeError(error: unknown): ErrorDescription {
  if (error instanceof UserFacingError) return { message: error.message, detail: error.detail };
  const detail = error instanceof Error ? error.message : String(error);
  return { message: COMMON_TEXT.unexpectedError, detail };
}
