import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

export interface PaneFrameProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

/** Gives one pane of a wide layout the title and actions that `ScreenFrame` gives a screen. */
export function PaneFrame({ title, subtitle, actions, children }: PaneFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={layoutStyles.fill}>
      <View style={styles.header}>
        <View style={layoutStyles.fill}>
          <AppText role="heading" aria-level={2} variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
}));
