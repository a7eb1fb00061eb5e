import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { layoutStyles } from '../../theme/layoutStyles';
import { useEntitiesStyles } from './entitiesStyles';

interface ResultBarProps {
  title: string;
  /** Announced when it changes. */
  subtitle: string;
  /** Icon buttons. */
  children?: ReactNode;
}

export function ResultBar({ title, subtitle, children }: ResultBarProps): ReactElement {
  const styles = useEntitiesStyles();
  return (
    <View style={styles.resultBar}>
      <View style={layoutStyles.fill}>
        <AppText role="heading" aria-level={2} variant="label" numberOfLines={3}>
          {title}
        </AppText>
        <AppText role="status" aria-live="polite" variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}
