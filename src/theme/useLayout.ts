import { useWindowDimensions } from 'react-native';
import { THREE_PANE_MIN_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from './metrics';

interface Layout {
  isWide: boolean;
  hasThreePanes: boolean;
  isLandscape: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    hasThreePanes: width >= THREE_PANE_MIN_WIDTH,
    isLandscape: width > height,
  };
}
