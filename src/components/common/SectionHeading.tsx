import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <AppText role="heading" aria-level={2} variant="heading" style={layoutStyles.fill}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
      {action}
    </View>
  );
}
