import { COMMON_TEXT } from '../constants/text/commonText';
import { getClassLabel } from './classLabels';

interface NamedEntity {
  id: number;
  className: string;
  name: string | null;
  longName?: string | null;
}

/** Joins Name and LongName, since a space's Name is usually only its number. */
export function formatEntityName({ id, className, name, longName }: NamedEntity): string {
  const names = new Set([name?.trim(), longName?.trim()].filter(Boolean));
  return [...names].join(' · ') || COMMON_TEXT.unnamed(getClassLabel(className), id);
}
