import type { PlanRoom } from '../../../database/viewer/storeyPlanDao';
import { formatQuantity } from '../../../utils/formatNumber';

/** A space's Name is usually its number, and its LongName says what it is for. */
export function formatRoomName({ name, longName }: PlanRoom): string {
  return longName?.trim() || name?.trim() || '';
}

/** The declared area, or else `measuredArea` in square metres, marked as approximate. */
export function formatRoomArea(room: PlanRoom, measuredArea: number, isMetric: boolean): string {
  if (room.area === null) return `≈ ${formatQuantity(measuredArea, 'm²')}`;
  return isMetric && room.siArea !== null
    ? formatQuantity(room.siArea, 'm²')
    : formatQuantity(room.area, room.areaUnit);
}
