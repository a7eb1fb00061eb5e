import { MAX_NESTING_DEPTH } from '../limits';
import { UserFacingError } from '../userFacingError';

export const UNREADABLE_MODEL_MESSAGE = "This file isn't a readable IFC model.";

export const UNREADABLE_CAUSES = {
  empty: 'The file is empty.',
  notIfc: "It doesn't start like an IFC or ifcXML file saved as UTF-8 text.",
  noSchema: "Its header doesn't name a schema.",
  noRecords: 'It holds no records that can be read.',
  tooLarge: 'It is larger than 2 GB.',
  tooManyClasses: 'It holds thousands of classes that are not IFC.',
  otherSchema: (identifier: string): string => `Its schema is ${identifier}, which is not IFC.`,
  otherXml: (rootName: string): string => `It is XML that starts with <${rootName}>, not ifcXML.`,
  tooDeep: (subject: string): string =>
    `Its ${subject} are nested more than ${MAX_NESTING_DEPTH} deep.`,
};

export function createUnreadableModelError(cause: string): UserFacingError {
  return new UserFacingError(UNREADABLE_MODEL_MESSAGE, cause);
}
