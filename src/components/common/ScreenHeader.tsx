import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string | null;
  /** Shown before the title when there is no back arrow. */
  logo?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ScreenHeader({
  title,
  subtitle,
  logo,
  actions,
  onBack,
  style,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, style]}>
      <View style={styles.bar}>
        {onBack ? (
          <IconButton icon="arrow-left" label={COMMON_TEXT.back} onPress={onBack} />
        ) : (
          <View style={styles.logo}>{logo}</View>
        )}
        <View style={styles.titles}>
          <AppText role="heading" variant="title" color="primary" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.primaryFill,
    backgroundColor: colors.background,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm - 2,
  },
  logo: { paddingLeft: SPACING.sm + 2, paddingRight: SPACING.xs },
  titles: { flex: 1, padding: SPACING.xs },
}));
