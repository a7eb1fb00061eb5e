import { useWindowDimensions } from 'react-native';
import { SHORT_LAYOUT_MAX_HEIGHT, THREE_PANE_MIN_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from './metrics';

interface Layout {
  isWide: boolean;
  hasThreePanes: boolean;
  isLandscape: boolean;
  /** As on a phone in landscape. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    hasThreePanes: width >= THREE_PANE_MIN_WIDTH,
    isLandscape: width > height,
    isShort: height <= SHORT_LAYOUT_MAX_HEIGHT,
  };
}
