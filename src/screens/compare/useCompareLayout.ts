import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../theme/useLayout';

/** A phone in landscape is wide, but lower than this. */
const TABLET_MIN_HEIGHT = 500;

export function useCompareLayout(): { isTabletSize: boolean; canSplitView: boolean } {
  const { isWide, isLandscape } = useLayout();
  const isTabletSize = useWindowDimensions().height >= TABLET_MIN_HEIGHT && isWide;
  return { isTabletSize, canSplitView: isTabletSize && isLandscape };
}
