import { useRef, type KeyboardEvent } from 'react';
import type { View } from 'react-native';

interface PaneFocus {
  listPaneProps: object;
  detailPaneProps: object;
}

/**
 * ArrowRight moves the focus from a list to its detail, and ArrowLeft returns it. Tab alone would
 * first pass every remaining row. A text input keeps its own key events.
 */
export function usePaneFocus(): PaneFocus {
  const detailPaneRef = useRef<View>(null);
  const listControlRef = useRef<HTMLElement>(null);

  function focusDetailPane(event: KeyboardEvent): void {
    if (event.key !== 'ArrowRight' || !detailPaneRef.current) return;
    event.stopPropagation();
    listControlRef.current = event.target as HTMLElement;
    detailPaneRef.current.focus();
  }

  function focusListControl(event: KeyboardEvent): void {
    if (event.key !== 'ArrowLeft' || !listControlRef.current) return;
    event.stopPropagation();
    listControlRef.current.focus();
  }

  return {
    listPaneProps: { onKeyDown: focusDetailPane },
    detailPaneProps: { ref: detailPaneRef, tabIndex: -1, onKeyDown: focusListControl },
  };
}
