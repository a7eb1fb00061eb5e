import { COMMON_TEXT } from '../constants/text/commonText';
import { getClassLabel } from './classLabels';
import { listDistinctTexts } from './listDistinctTexts';

interface NamedEntity {
  id: number;
  className: string;
  name: string | null;
  longName?: string | null;
}

/** Joins Name and LongName, since a space's Name is usually only its number. */
export function formatEntityName({ id, className, name, longName }: NamedEntity): string {
  const names = listDistinctTexts([name, longName]);
  return names.join(' · ') || COMMON_TEXT.unnamed(getClassLabel(className), id);
}
