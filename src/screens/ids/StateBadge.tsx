import type { ReactElement } from 'react';
import { Badge } from '../../components/common/Badge';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { SpecificationState } from '../../engine/ids/idsResult';
import { TONES } from '../../theme/tones';
import { STATE_TONES } from './describeResults';

export function StateBadge({ state }: { state: SpecificationState }): ReactElement {
  const tone = STATE_TONES[state];
  return <Badge label={IDS_TEXT.states[state]} tone={tone} icon={TONES[tone].icon} />;
}
