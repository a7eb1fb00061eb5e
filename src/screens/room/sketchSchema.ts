import { z } from 'zod';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { ROOM_ERROR_TEXT } from '../../constants/text/roomText';
import { MIN_OPENING_SIZE } from '../../engine/room/roomPlan';
import { formatMetres } from '../../utils/formatNumber';
import { parseLength } from './parseLength';

const MIN_WALL_LENGTH = 0.05;

/** The limits are in metres. The maximum catches millimetres typed without their unit. */
function createLengthSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const metresSchema = z
    .number(ROOM_ERROR_TEXT.lengthUnreadable)
    .min(minimum, ROOM_ERROR_TEXT.tooShort(formatMetres(minimum)))
    .max(maximum, ROOM_ERROR_TEXT.tooLong(formatMetres(maximum)));
  return z
    .string()
    .trim()
    .min(1, ROOM_ERROR_TEXT.lengthRequired)
    .transform(parseLength)
    .pipe(metresSchema);
}

export const wallLengthSchema = createLengthSchema(MIN_WALL_LENGTH, 100);
export const heightSchema = createLengthSchema(0.1, 30);
export const wallThicknessSchema = createLengthSchema(0.01, 2);

export const openingSchema = z.object({
  kind: z.enum(['door', 'window']),
  wallIndex: z.number(),
  offset: createLengthSchema(0, 100),
  width: createLengthSchema(MIN_OPENING_SIZE, 30),
  height: createLengthSchema(MIN_OPENING_SIZE, 30),
  sillHeight: createLengthSchema(0, 30),
});

export function isNotchTooWide([top, , notchWidth = 0]: readonly number[]): boolean {
  return top - notchWidth < MIN_WALL_LENGTH;
}

export const sketchSchema = z.object({
  roomName: z.string().trim().min(1, COMMON_TEXT.nameRequired),
  shape: z.enum(['rectangular', 'lShaped']),
  wallLengths: z.array(wallLengthSchema).refine((lengths) => !isNotchTooWide(lengths), {
    path: [2],
    error: ROOM_ERROR_TEXT.notShorterThanWall1,
  }),
  height: heightSchema,
  wallThickness: wallThicknessSchema,
  openings: z.array(openingSchema),
});

/** The form as it is typed. */
export type SketchValues = z.input<typeof sketchSchema>;
