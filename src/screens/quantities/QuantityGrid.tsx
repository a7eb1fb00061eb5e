import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { QUANTITIES_TEXT } from '../../constants/text/quantitiesText';
import { formatCount } from '../../utils/formatNumber';
import { useQuantitiesStyles } from './quantitiesStyles';
import type { Figure, Measure, QuantityLine, QuantityTable } from './quantityTable';
import { ShareBar } from './ShareBar';

interface QuantityGridProps {
  table: QuantityTable;
  onLinePress: (line: QuantityLine) => void;
}

/** A row is one button, so its accessible name has to carry the column headers. */
function describeLine({ label, figures, row }: QuantityLine, measures: Measure[]): string {
  const figureTexts = measures.flatMap((measure) =>
    figures[measure] ? [`${QUANTITIES_TEXT.measures[measure]} ${figures[measure].text}`] : [],
  );
  return [label, ...figureTexts, QUANTITIES_TEXT.noDataCount(row.noData)].join(', ');
}

function FigureText({
  figure,
}: {
  figure: Pick<Figure, 'text' | 'secondaryText'> | null;
}): ReactElement {
  const styles = useQuantitiesStyles();
  return (
    <>
      <AppText
        variant={figure ? 'label' : 'body'}
        color={figure ? 'text' : 'textSecondary'}
        style={styles.numeric}
      >
        {figure?.text ?? COMMON_TEXT.noValue}
      </AppText>
      {figure?.secondaryText ? (
        <AppText variant="caption" color="textSecondary" style={styles.numeric}>
          {figure.secondaryText}
        </AppText>
      ) : null}
    </>
  );
}

export function QuantityGrid({ table, onLinePress }: QuantityGridProps): ReactElement {
  const styles = useQuantitiesStyles();
  const { measures, shareMeasure, lines } = table;
  const getCellStyle = (measure: Measure): ViewStyle =>
    measure === 'count' ? styles.countCell : styles.figureCell;
  const headers = [
    { text: QUANTITIES_TEXT.type, style: styles.typeCell },
    ...measures.map((measure) => ({
      text: QUANTITIES_TEXT.measures[measure],
      style: [getCellStyle(measure), styles.numeric],
    })),
    { text: QUANTITIES_TEXT.noData, style: [styles.countCell, styles.numeric] },
    {
      text: QUANTITIES_TEXT.shareHeader(QUANTITIES_TEXT.measures[shareMeasure]),
      style: styles.shareCell,
    },
  ];
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.tableRow, styles.headerRow]}>
        {headers.map(({ text, style }) => (
          <AppText key={text} variant="captionBold" color="primary" style={style}>
            {text}
          </AppText>
        ))}
      </View>
      {lines.map((line) => (
        <Touchable
          key={line.key}
          aria-label={describeLine(line, measures)}
          onPress={() => onLinePress(line)}
          style={[styles.tableRow, styles.bodyRow]}
        >
          <View style={styles.typeCell}>
            <AppText variant="label" color="primary">
              {line.label}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {line.row.type}
            </AppText>
          </View>
          {measures.map((measure) => (
            <View key={measure} style={getCellStyle(measure)}>
              <FigureText figure={line.figures[measure]} />
            </View>
          ))}
          <AppText color="textSecondary" style={[styles.countCell, styles.numeric]}>
            {formatCount(line.row.noData)}
          </AppText>
          <View style={styles.shareCell}>
            <ShareBar share={line.share} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
