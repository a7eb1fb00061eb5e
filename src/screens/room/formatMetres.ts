import { appendUnit, formatNumber } from '../../utils/formatNumber';

export function formatMetres(length: number): string {
  return appendUnit(formatNumber(length), 'm');
}
