import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { AppText } from './AppText';
import { Grid } from './Grid';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconTile {
  icon: IconName;
  label: string;
  description?: string;
  onPress: () => void;
}

export function IconTiles({ tiles }: { tiles: readonly IconTile[] }): ReactElement {
  const styles = useStyles();
  const { isLandscape, isWide } = useLayout();
  return (
    <Grid columnCount={isLandscape ? 3 : 2}>
      {tiles.map(({ icon, label, description, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          accessibilityHint={description}
          onPress={onPress}
          style={[styles.tile, isWide && styles.wideTile]}
        >
          <Icon name={icon} size={40} />
          <AppText variant="label" color="primary" style={layoutStyles.centeredText}>
            {label}
          </AppText>
          {description ? (
            <AppText variant="caption" color="textSecondary" style={layoutStyles.centeredText}>
              {description}
            </AppText>
          ) : null}
        </Touchable>
      ))}
    </Grid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.primaryFill,
    borderRadius: RADIUS.lg,
  },
  wideTile: { gap: SPACING.sm, paddingVertical: SPACING.xxl + SPACING.sm },
}));
