import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';

export function BadgeRow({ children }: PropsWithChildren): ReactElement {
  return <View style={layoutStyles.wrappingRow}>{children}</View>;
}
