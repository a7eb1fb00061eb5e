import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isValid } from 'date-fns/isValid';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

/** Milliseconds since the epoch, or ISO 8601 text. */
type Timestamp = number | string;

function parseTimestamp(timestamp: Timestamp): Date {
  return typeof timestamp === 'string' ? parseISO(timestamp) : new Date(timestamp);
}

/** Text that is not ISO 8601, as in some file headers, is returned unchanged. */
export function formatDateTime(timestamp: Timestamp): string {
  const date = parseTimestamp(timestamp);
  return isValid(date) ? format(date, 'd MMM yyyy, HH:mm') : String(timestamp);
}

export function formatRelativeTime(timestamp: Timestamp): string {
  const date = parseTimestamp(timestamp);
  if (isToday(date)) return format(date, "'Today', HH:mm");
  if (isYesterday(date)) return format(date, "'Yesterday', HH:mm");
  return formatDateTime(timestamp);
}
