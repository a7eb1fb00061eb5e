import type { IconName } from '../../components/common/Icon';
import type { ChangeKind } from '../../database/compare/comparison';
import type { FillTone } from '../../theme/tones';

export const CHANGE_APPEARANCE: Record<ChangeKind, { tone: FillTone; icon: IconName }> = {
  added: { tone: 'pass', icon: 'plus' },
  removed: { tone: 'fail', icon: 'minus' },
  modified: { tone: 'warn', icon: 'pencil' },
  reshaped: { tone: 'accent', icon: 'arrow-all' },
  notComparable: { tone: 'info', icon: 'help' },
};
