import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { SurfaceContext } from '../../theme/surfaceContext';
import { addLineBreakHints } from '../../utils/addLineBreakHints';
import { useMeasuredWidth } from '../../utils/useMeasuredWidth';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Static content at the end of the heading, such as a badge. */
  trailing?: ReactNode;
  /** Icon buttons at the top right. They lie outside the card's own press target. */
  actions?: ReactNode;
  /** Controls under the content, also outside the press target. */
  footer?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  title,
  subtitle,
  icon,
  trailing,
  actions,
  footer,
  onPress,
  isSelected,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  const [actionsWidth, measureActions] = useMeasuredWidth();
  const content = (
    <>
      {title !== undefined && (
        <View style={[layoutStyles.row, actions ? { paddingRight: actionsWidth } : null]}>
          {icon && <Icon name={icon} />}
          <View style={layoutStyles.fill}>
            <AppText variant="heading">{addLineBreakHints(title)}</AppText>
            {subtitle ? (
              <AppText variant="caption" color="textSecondary">
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing}
        </View>
      )}
      {children}
    </>
  );
  return (
    <SurfaceContext value="card">
      <View
        role="group"
        aria-label={title}
        style={[styles.card, isSelected && styles.selected, style]}
      >
        {onPress ? (
          <Touchable
            aria-label={accessibilityLabel}
            isToggledOn={isSelected}
            onPress={onPress}
            style={styles.body}
          >
            {content}
          </Touchable>
        ) : (
          <View style={styles.body}>{content}</View>
        )}
        {actions ? (
          <View onLayout={measureActions} style={styles.actions}>
            {actions}
          </View>
        ) : null}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </SurfaceContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  body: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.lg - 1 },
  actions: { position: 'absolute', top: SPACING.xs + 1, right: SPACING.xs, flexDirection: 'row' },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
