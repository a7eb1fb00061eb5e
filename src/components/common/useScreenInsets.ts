import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../theme/useLayout';

/** The safe area insets, without the edge that the tab bar or rail already covers. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  if (!isInsideTabs) return insets;
  return isWide ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}
