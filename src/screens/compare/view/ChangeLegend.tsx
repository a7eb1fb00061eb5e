import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import { getChangeCount, type Comparison } from '../../../database/compare/comparison';
import { CHANGE_COLORS } from '../../../theme/changeColors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { FILL_TONES } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import { CHANGE_APPEARANCE } from '../changeAppearance';
import { COLORED_KINDS, type ColoredKind } from './changeStyleRules';
import { useViewStyles } from './viewStyles';

interface ChangeLegendProps {
  comparison: Comparison;
  hiddenKinds: ReadonlySet<ColoredKind>;
  onToggle: (kind: ColoredKind) => void;
}

/** Each entry switches its colour on and off. A phone shows them two across. */
export function ChangeLegend({
  comparison,
  hiddenKinds,
  onToggle,
}: ChangeLegendProps): ReactElement {
  const styles = useViewStyles();
  const { isWide } = useLayout();
  const columnStyles = [styles.narrowLegendColumn, styles.wideLegendColumn];
  return (
    <View role="group" aria-label={COMPARE_TEXT.legend} style={styles.legend}>
      {COLORED_KINDS.map((kind, index) => {
        const { icon, tone } = CHANGE_APPEARANCE[kind];
        const count = getChangeCount(comparison, kind);
        const label = COMPARE_TEXT.kinds[kind];
        const color = CHANGE_COLORS[kind];
        const isShown = !hiddenKinds.has(kind);
        return (
          <Touchable
            key={kind}
            role="checkbox"
            aria-checked={isShown}
            onPress={() => onToggle(kind)}
            style={[layoutStyles.row, styles.legendItem, !isWide && columnStyles[index % 2]]}
          >
            <View
              style={[styles.swatch, { borderColor: color }, isShown && { backgroundColor: color }]}
            >
              <Icon name={icon} size={16} color={isShown ? FILL_TONES[tone].onFill : 'outline'} />
            </View>
            <AppText variant="row" color={isShown ? 'text' : 'textSecondary'}>
              {count === null ? label : COMPARE_TEXT.countOf(count, label)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
