import { COMMON_TEXT } from '../constants/text/commonText';
import { getClassLabel } from './classLabels';
import { listDistinctTexts } from './listDistinctTexts';

interface NamedEntity {
  id: number;
  className: string;
  name: string | null;
  longName?: string | null;
}

/** Their Name is usually only a number. Other classes' LongName is often an exporter's own id. */
const CLASSES_WITH_LONG_NAME = ['IfcSpace', 'IfcProject'];

export function formatEntityName({ id, className, name, longName }: NamedEntity): string {
  const names = listDistinctTexts([name, longName]);
  const displayName = CLASSES_WITH_LONG_NAME.includes(className) ? names.join(' · ') : names[0];
  return displayName || COMMON_TEXT.unnamed(getClassLabel(className), id);
}
