import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width (0 before its first layout) and the `onLayout` handler that measures it. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const measureWidth = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A screen that is covered by another one reports a width of 0 on the web.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }, []);
  return [width, measureWidth];
}
