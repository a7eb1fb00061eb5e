import type { ReactElement } from 'react';
import { Badge } from '../../../components/common/Badge';
import { BadgeRow } from '../../../components/common/BadgeRow';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import type { ElementChange } from '../../../database/compare/comparison';
import { ChangeBadge } from '../ChangeBadge';

export function ChangeBadgeRow({ change }: { change: ElementChange }): ReactElement {
  const { kind, side, className } = change;
  return (
    <BadgeRow>
      <ChangeBadge kind={kind} />
      {kind === 'notComparable' && <Badge label={COMPARE_TEXT.model(side)} />}
      <Badge label={className} />
    </BadgeRow>
  );
}
