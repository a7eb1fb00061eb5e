import { COMMON_TEXT } from '../constants/text/commonText';
import { getErrorMessage } from '../engine/errorMessage';
import { UserFacingError } from '../engine/userFacingError';

interface ErrorDescription {
  message: string;
  detail: string | null;
}

export function describeError(error: unknown): ErrorDescription {
  if (error instanceof UserFacingError) return { message: error.message, detail: error.detail };
  return { message: COMMON_TEXT.unexpectedError, detail: getErrorMessage(error) };
}
