import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/metrics';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface GroupHeaderProps {
  title: string;
  subtitle?: string;
  count?: number;
  icon?: IconName;
  /** With `onToggle`, the header collapses and expands its group. */
  isExpanded?: boolean;
  onToggle?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function GroupHeader({
  title,
  subtitle,
  count,
  icon,
  isExpanded,
  onToggle,
  style,
}: GroupHeaderProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} />}
      <View style={layoutStyles.fill}>
        <AppText variant="label" color="primary" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {count !== undefined && <Badge label={formatCount(count)} tone="info" />}
    </>
  );
  return onToggle ? (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={[styles.header, style]}>
      {content}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
    </Touchable>
  ) : (
    <View accessible role="heading" aria-level={2} style={[styles.header, style]}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
