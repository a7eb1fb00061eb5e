import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useElementListStyles } from './elementListStyles';

export const SkeletonRow = memo(function SkeletonRow({ height }: { height: number }): ReactElement {
  const styles = useElementListStyles();
  return (
    <View style={[styles.skeletonRow, styles.opaque, { height }]}>
      <View style={styles.skeletonTitle} />
      <View style={styles.skeletonDetail} />
    </View>
  );
});
