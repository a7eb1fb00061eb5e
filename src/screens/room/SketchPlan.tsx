import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { ROOM_TEXT } from '../../constants/text/roomText';
import { getWallName } from '../../engine/room/roomLabels';
import { getSignedArea } from '../../engine/signedArea';
import { getLength, listEdges, toPlanPoint } from '../../engine/writer/planGeometry';
import { layoutStyles } from '../../theme/layoutStyles';
import { formatMetres, formatQuantity } from '../../utils/formatNumber';
import { PlanView, type PlanLine } from './PlanView';
import type { SketchDraft } from './sketchDraft';

function listPlanLines({ plan, hasAllWallLengths }: SketchDraft): PlanLine[] {
  const walls = listEdges(plan.corners).map((edge, index): PlanLine => {
    const name = getWallName(index);
    const label = hasAllWallLengths ? `${name} · ${formatMetres(getLength(edge))}` : name;
    return { ...edge, kind: 'wall', label, shortLabel: ROOM_TEXT.shortWallName(index + 1) };
  });
  const openings = plan.openings.map(({ kind, wallIndex, offset, width }) => ({
    kind,
    start: toPlanPoint(walls[wallIndex], offset),
    end: toPlanPoint(walls[wallIndex], offset + width),
  }));
  return [...walls, ...openings];
}

export function SketchPlan({ draft }: { draft: SketchDraft }): ReactElement {
  const floorArea = formatQuantity(Math.abs(getSignedArea(draft.plan.corners.flat())), 'm²');
  return (
    <>
      <PlanView lines={listPlanLines(draft)} />
      <AppText variant="caption" color="textSecondary" style={layoutStyles.centeredText}>
        {draft.hasAllWallLengths ? ROOM_TEXT.floorArea(floorArea) : ROOM_TEXT.notToScale}
      </AppText>
    </>
  );
}
