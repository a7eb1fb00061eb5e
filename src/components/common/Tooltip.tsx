import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import { useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { Portal } from 'react-native-paper';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';

interface TooltipProps {
  label: string;
  anchorRef: RefObject<View | null>;
}

const SHOW_DELAY_MS = 500;

/** Paper's Tooltip wraps its anchor in a second focusable element, which doubles each tab stop. */
export function Tooltip({ label, anchorRef }: TooltipProps): ReactElement | null {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      anchorRef.current?.measureInWindow((x, y, width, height) =>
        setAnchor({ x, y, width, height }),
      );
    }, SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [anchorRef]);

  if (!anchor?.width) return null;
  const horizontalPosition =
    anchor.x < window.width / 2
      ? { left: anchor.x }
      : { right: window.width - anchor.x - anchor.width };
  const verticalPosition =
    anchor.y < window.height / 2
      ? { top: anchor.y + anchor.height + SPACING.xs }
      : { bottom: window.height - anchor.y + SPACING.xs };
  return (
    <Portal>
      <View aria-hidden style={[styles.tooltip, horizontalPosition, verticalPosition]}>
        <AppText variant="caption" color="background">
          {label}
        </AppText>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tooltip: {
    position: 'absolute',
    maxWidth: 280,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
