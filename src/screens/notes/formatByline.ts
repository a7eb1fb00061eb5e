import { formatRelativeTime } from '../../utils/formatDate';

export function formatByline(author: string | null, date: string): string {
  return [author, formatRelativeTime(date)].filter(Boolean).join(' · ');
}
