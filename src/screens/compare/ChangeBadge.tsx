import type { ReactElement } from 'react';
import { Badge } from '../../components/common/Badge';
import { COMPARE_TEXT } from '../../constants/text/compareText';
import type { ChangeKind } from '../../database/compare/comparison';
import { CHANGE_APPEARANCE } from './changeAppearance';

export function ChangeBadge({ kind, count }: { kind: ChangeKind; count?: number }): ReactElement {
  const label = COMPARE_TEXT.kinds[kind];
  return (
    <Badge
      {...CHANGE_APPEARANCE[kind]}
      label={count === undefined ? label : COMPARE_TEXT.countOf(count, label)}
    />
  );
}
