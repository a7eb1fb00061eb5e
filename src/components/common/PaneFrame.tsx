import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { PaneHeader, type PaneHeaderProps } from './PaneHeader';

export interface PaneFrameProps extends PaneHeaderProps {
  children?: ReactNode;
}

/** Gives one pane of a wide layout the title and actions that `ScreenFrame` gives a screen. */
export function PaneFrame({ children, ...headerProps }: PaneFrameProps): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      <PaneHeader {...headerProps} />
      {children}
    </View>
  );
}
