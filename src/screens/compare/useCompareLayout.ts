import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../theme/useLayout';

interface CompareLayout {
  isTabletSize: boolean;
  isLandscapePhone: boolean;
  canSplitView: boolean;
}

/** A phone in landscape is wide, but lower than this. */
const TABLET_MIN_HEIGHT = 500;

export function useCompareLayout(): CompareLayout {
  const { isWide, isLandscape } = useLayout();
  const isTabletSize = useWindowDimensions().height >= TABLET_MIN_HEIGHT && isWide;
  return {
    isTabletSize,
    isLandscapePhone: !isTabletSize && isLandscape,
    canSplitView: isTabletSize && isLandscape,
  };
}
