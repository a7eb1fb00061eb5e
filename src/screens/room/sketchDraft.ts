import { ROOM_ERROR_TEXT } from '../../constants/text/roomText';
import { getOpeningName, getWallName } from '../../engine/room/roomLabels';
import {
  DEFAULT_WALL_THICKNESS,
  findOpeningProblem,
  type RoomPlan,
} from '../../engine/room/roomPlan';
import { createRoomCorners } from '../../engine/room/roomShapes';
import { formatMetres } from '../../utils/formatNumber';
import {
  heightSchema,
  isNotchTooWide,
  openingSchema,
  wallLengthSchema,
  wallThicknessSchema,
  type SketchValues,
} from './sketchSchema';

/** What can be drawn from a form that may be incomplete. For a valid form, `plan` is exact. */
export interface SketchDraft {
  plan: RoomPlan;
  hasAllWallLengths: boolean;
  /** For each opening of the form: why it does not fit, or null. */
  openingErrors: (string | null)[];
}

/** Gives the outline plausible proportions until every length is typed. */
function fillMissingLengths(lengths: readonly (number | undefined)[]): number[] {
  const [top = 4, right = 0.6 * top, notchWidth = top / 2, notchDepth = 0.6 * right] = lengths;
  return [top, right, isNotchTooWide([top, right, notchWidth]) ? top / 2 : notchWidth, notchDepth];
}

/** Explains why the last opening of `plan` does not fit. `openingNames` names those before it. */
function describeLastOpeningProblem(plan: RoomPlan, openingNames: string[]): string | null {
  const lastIndex = plan.openings.length - 1;
  const problem = findOpeningProblem(plan, lastIndex);
  if (!problem) return null;
  if (problem.kind === 'overlap') return ROOM_ERROR_TEXT.overlap(openingNames[problem.otherIndex]);

  const excess = formatMetres(problem.excess);
  if (problem.kind !== 'pastWallEnd') return ROOM_ERROR_TEXT[problem.kind](excess);
  const { wallIndex, offset, width } = plan.openings[lastIndex];
  const span = formatMetres(offset + width - problem.excess);
  return ROOM_ERROR_TEXT.pastWallEnd(excess, getWallName(wallIndex), span);
}

export function buildSketchDraft(values: SketchValues): SketchDraft {
  const typedLengths = values.wallLengths.map((text) => wallLengthSchema.safeParse(text).data);
  const lengths = fillMissingLengths(typedLengths);
  const hasAllWallLengths = typedLengths.every((length, index) => length === lengths[index]);
  const plan: RoomPlan = {
    corners: createRoomCorners(values.shape, lengths),
    height: heightSchema.safeParse(values.height).data ?? Infinity,
    wallThickness:
      wallThicknessSchema.safeParse(values.wallThickness).data ?? DEFAULT_WALL_THICKNESS,
    openings: [],
  };

  const fittingNames: string[] = [];
  const openingErrors = values.openings.map((openingValues, index) => {
    const opening = openingSchema.safeParse(openingValues).data;
    if (!opening || !hasAllWallLengths) return null;
    if (opening.wallIndex >= plan.corners.length) {
      return ROOM_ERROR_TEXT.missingWall(getWallName(opening.wallIndex));
    }
    const openings = [...plan.openings, opening];
    const error = describeLastOpeningProblem({ ...plan, openings }, fittingNames);
    if (error === null) {
      plan.openings = openings;
      fittingNames.push(getOpeningName(values.openings, index));
    }
    return error;
  });
  return { plan, hasAllWallLengths, openingErrors };
}
