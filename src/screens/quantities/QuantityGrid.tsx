import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { QUANTITIES_TEXT } from '../../constants/text/quantitiesText';
import { useQuantitiesStyles } from './quantitiesStyles';
import { QuantityGridRow } from './QuantityGridRow';
import type { QuantityLine, QuantityTable } from './quantityTable';

interface QuantityGridProps {
  table: QuantityTable;
  onLinePress: (line: QuantityLine) => void;
}

export function QuantityGrid({ table, onLinePress }: QuantityGridProps): ReactElement {
  const styles = useQuantitiesStyles();
  const { measures, shareMeasure, lines } = table;
  const headers = [
    { text: QUANTITIES_TEXT.type, style: styles.typeCell },
    ...measures.map((measure) => ({
      text: QUANTITIES_TEXT.measures[measure],
      style: [measure === 'count' ? styles.countCell : styles.figureCell, styles.numeric],
    })),
    { text: QUANTITIES_TEXT.noData, style: [styles.countCell, styles.numeric] },
    {
      text: QUANTITIES_TEXT.shareHeader(QUANTITIES_TEXT.measures[shareMeasure]),
      style: styles.shareCell,
    },
  ];
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.tableRow, styles.cells, styles.headerRow]}>
        {headers.map(({ text, style }) => (
          <AppText key={text} variant="captionBold" color="primary" style={style}>
            {text}
          </AppText>
        ))}
      </View>
      {lines.map((line) => (
        <QuantityGridRow
          key={line.key}
          line={line}
          measures={measures}
          onPress={() => onLinePress(line)}
        />
      ))}
    </View>
  );
}
