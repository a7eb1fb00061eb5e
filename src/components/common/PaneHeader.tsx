import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

export interface PaneHeaderProps {
  title: string;
  /** Announced when it changes. */
  subtitle?: string;
  /** Icon buttons. */
  actions?: ReactNode;
}

export function PaneHeader({ title, subtitle, actions }: PaneHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={layoutStyles.fill}>
        <AppText role="heading" aria-level={2} variant="label" numberOfLines={3}>
          {title}
        </AppText>
        <AppText role="status" aria-live="polite" variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
