// The app's text is English, so its figures use English separators on every device.
const LOCALE = 'en-US';
const INTEGER_FORMAT = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 0 });
const ONE_DECIMAL_FORMAT = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 1 });
const DECIMAL_FORMAT = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 3 });
// Not maximumSignificantDigits: on iOS, Hermes never sets the formatter's usesSignificantDigits.
const SMALL_NUMBER_FORMAT = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 8 });
const QUANTITY_FORMAT = new Intl.NumberFormat(LOCALE, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const SMALL_NUMBER_LIMIT = 0.1;
const EXPONENT_NOTATION_LIMIT = 1e-6;
const FILE_SIZE_UNITS = ['B', 'kB', 'MB', 'GB'];

export function formatCount(count: number): string {
  return INTEGER_FORMAT.format(count);
}

export function formatCountOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

/** Gives up to three decimals, and more for a small value, which never prints as zero. */
export function formatNumber(value: number): string {
  const magnitude = Math.abs(value);
  if (magnitude === 0) return '0';
  if (magnitude < EXPONENT_NOTATION_LIMIT) return value.toExponential(2);
  if (magnitude >= SMALL_NUMBER_LIMIT) return DECIMAL_FORMAT.format(value);
  return SMALL_NUMBER_FORMAT.format(Number(value.toPrecision(3)));
}

export function appendUnit(figure: string, unit: string | null): string {
  if (!unit) return figure;
  return unit === '°' ? `${figure}°` : `${figure} ${unit}`;
}

export function formatMetres(length: number): string {
  return appendUnit(formatNumber(length), 'm');
}

/** Gives two decimals, so that totals align in a column. */
export function formatQuantity(value: number, unit: string | null): string {
  const isSmall = value !== 0 && Math.abs(value) < SMALL_NUMBER_LIMIT;
  return appendUnit(isSmall ? formatNumber(value) : QUANTITY_FORMAT.format(value), unit);
}

/** Rounds `percent` (0 to 100) down, so that 89.96 never reads as the pass mark of 90%. */
export function formatPercent(percent: number): string {
  const tenths = Math.floor(percent * 10 + 1e-9);
  return `${ONE_DECIMAL_FORMAT.format(tenths / 10)}%`;
}

export function formatFileSize(byteCount: number): string {
  let size = byteCount;
  let unitIndex = 0;
  while (size >= 999.95 && unitIndex < FILE_SIZE_UNITS.length - 1) {
    size /= 1000;
    unitIndex += 1;
  }
  return `${ONE_DECIMAL_FORMAT.format(size)} ${FILE_SIZE_UNITS[unitIndex]}`;
}
