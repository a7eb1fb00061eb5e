import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';

interface GridProps {
  columnCount: number;
  /** Each child needs a key. */
  children: ReactElement[];
}

export function Grid({ columnCount, children }: GridProps): ReactElement {
  // Rounded down, since thirds that round up would wrap the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {children.map((child) => (
        <View key={child.key} style={[styles.cell, { width }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
