import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { RowText } from '../../components/common/RowText';
import { Touchable } from '../../components/common/Touchable';
import { TREE_TEXT } from '../../constants/text/treeText';
import { SPACING } from '../../theme/metrics';
import { formatModelLength, type UnitDisplay } from '../../utils/formatMeasure';
import { formatCount } from '../../utils/formatNumber';
import type { OutlineRow, TreeNode } from './treeNode';
import { useTreeStyles } from './treeStyles';

interface TreeRowProps {
  row: OutlineRow;
  units: UnitDisplay;
  isSelected: boolean;
  onToggle: () => void;
  onOpen: () => void;
  /** Without it, a storey has no Plan button. */
  onShowPlan?: (storeyId: number) => void;
  trailing?: ReactNode;
  maxLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

/** Deeper rows share this indent, so that their names keep room on a phone. */
const MAX_INDENT_DEPTH = 9;

function formatSubtitle({ subtitle, storey }: TreeNode, units: UnitDisplay): string | undefined {
  const elevation = storey?.elevation ?? null;
  return elevation === null ? subtitle : `${subtitle} · ${formatModelLength(elevation, units)}`;
}

export function TreeRow({
  row: { node, depth, isExpanded },
  units,
  isSelected,
  onToggle,
  onOpen,
  onShowPlan,
  trailing,
  maxLineCount = 3,
  style,
}: TreeRowProps): ReactElement {
  const styles = useTreeStyles();
  const { title, storey, target, elementCount } = node;
  const paddingLeft = Math.min(depth, MAX_INDENT_DEPTH) * SPACING.md;
  return (
    <View style={[styles.row, isSelected && styles.selectedRow, { paddingLeft }, style]}>
      {node.loadChildren ? (
        <Touchable
          aria-label={isExpanded ? TREE_TEXT.collapse(title) : TREE_TEXT.expand(title)}
          onPress={onToggle}
          style={styles.toggle}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} color="textSecondary" />
        </Touchable>
      ) : (
        <View style={styles.toggle} />
      )}
      <Touchable
        aria-expanded={target ? undefined : isExpanded}
        isToggledOn={isSelected || undefined}
        onPress={target ? onOpen : onToggle}
        style={[styles.body, storey && onShowPlan && styles.bodyBeforeButton]}
      >
        {node.icon ? <Icon name={node.icon} size={22} /> : <View style={styles.bullet} />}
        <RowText title={title} subtitle={formatSubtitle(node, units)} maxLineCount={maxLineCount} />
        {trailing}
        {elementCount !== undefined && <Badge label={formatCount(elementCount)} />}
      </Touchable>
      {storey && onShowPlan && (
        <IconButton
          icon="floor-plan"
          label={TREE_TEXT.plan(title)}
          onPress={() => onShowPlan(storey.id)}
        />
      )}
    </View>
  );
}
