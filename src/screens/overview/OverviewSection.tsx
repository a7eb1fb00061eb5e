import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '../../components/common/SectionHeading';
import { layoutStyles } from '../../theme/layoutStyles';
import { useLayout } from '../../theme/useLayout';
import { useOverviewStyles } from './overviewStyles';

interface OverviewSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function OverviewSection({ title, detail, children }: OverviewSectionProps): ReactElement {
  const styles = useOverviewStyles();
  const { isWide } = useLayout();
  return (
    <View
      role="group"
      aria-label={title}
      style={[layoutStyles.column, isWide && layoutStyles.fill]}
    >
      <SectionHeading title={title} detail={detail} />
      <View style={styles.rowGroup}>
        <View style={styles.rows}>{children}</View>
      </View>
    </View>
  );
}
