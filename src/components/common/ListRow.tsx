import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** A figure at the end of the row. */
  value?: string;
  /** Static content at the end of the row, such as a badge. */
  trailing?: ReactNode;
  /** Icon buttons after the row. They lie outside the row's own press target. */
  actions?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  maxLineCount?: number;
  maxSubtitleLineCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  trailing,
  actions,
  onPress,
  isSelected,
  maxLineCount = 2,
  maxSubtitleLineCount,
  style,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} />}
      <RowText
        title={title}
        subtitle={subtitle}
        maxLineCount={maxLineCount}
        maxSubtitleLineCount={maxSubtitleLineCount}
      />
      {value !== undefined && (
        <AppText variant="label" color="primary">
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {onPress ? (
        <Touchable isToggledOn={isSelected || undefined} onPress={onPress} style={styles.body}>
          {content}
          {!actions && <Icon name="chevron-right" size={20} color="outline" />}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  selected: { backgroundColor: colors.selected, boxShadow: `inset 4px 0 0 ${colors.primary}` },
  body: {
    flex: 1,
    minHeight: 55,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
}));
