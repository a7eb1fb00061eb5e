import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from './metrics';

interface Layout {
  isWide: boolean;
  isLandscape: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return { isWide: width >= WIDE_LAYOUT_MIN_WIDTH, isLandscape: width > height };
}
