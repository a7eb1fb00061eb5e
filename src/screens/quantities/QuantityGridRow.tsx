import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { QUANTITIES_TEXT } from '../../constants/text/quantitiesText';
import { useLayout } from '../../theme/useLayout';
import { formatCount } from '../../utils/formatNumber';
import { useQuantitiesStyles } from './quantitiesStyles';
import type { Figure, Measure, QuantityLine } from './quantityTable';
import { ShareBar } from './ShareBar';

interface QuantityGridRowProps {
  line: QuantityLine;
  measures: Measure[];
  onPress: () => void;
}

interface FigureTextProps {
  figure: Figure | null;
  hasSecondaryText: boolean;
}

/** The longest quantity names that fit a column. A longer one would wrap inside the word. */
const MAX_NAME_LENGTHS = { tablet: 14, desktop: 20 };

/** A row is one button, so its accessible name has to carry the column headers. */
function describeLine({ label, figures, row }: QuantityLine, measures: Measure[]): string {
  const figureTexts = measures.flatMap((measure) =>
    figures[measure] ? [`${QUANTITIES_TEXT.measures[measure]} ${figures[measure].text}`] : [],
  );
  return [label, ...figureTexts, QUANTITIES_TEXT.noDataCount(row.noData)].join(', ');
}

function listMeasuresWithLongNames({ row }: QuantityLine, maxLength: number): Measure[] {
  return (['area', 'volume'] as const).filter((measure) =>
    row[`${measure}Names`].some((name) => name.length > maxLength),
  );
}

function FigureText({ figure, hasSecondaryText }: FigureTextProps): ReactElement {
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
      {hasSecondaryText && figure?.secondaryText ? (
        <AppText variant="caption" color="textSecondary" style={styles.numeric}>
          {figure.secondaryText}
        </AppText>
      ) : null}
    </>
  );
}

/** Quantity names that are too long for their column get a line under the columns. */
export function QuantityGridRow({ line, measures, onPress }: QuantityGridRowProps): ReactElement {
  const styles = useQuantitiesStyles();
  const { hasThreePanes } = useLayout();
  const maxNameLength = hasThreePanes ? MAX_NAME_LENGTHS.desktop : MAX_NAME_LENGTHS.tablet;
  const measuresWithLongNames = listMeasuresWithLongNames(line, maxNameLength);
  return (
    <Touchable
      aria-label={describeLine(line, measures)}
      onPress={onPress}
      style={[styles.tableRow, styles.bodyRow]}
    >
      <View style={styles.cells}>
        <View style={styles.typeCell}>
          <AppText variant="label" color="primary">
            {line.label}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {line.row.type}
          </AppText>
        </View>
        {measures.map((measure) => (
          <View key={measure} style={measure === 'count' ? styles.countCell : styles.figureCell}>
            <FigureText
              figure={line.figures[measure]}
              hasSecondaryText={!measuresWithLongNames.includes(measure)}
            />
          </View>
        ))}
        <AppText color="textSecondary" style={[styles.countCell, styles.numeric]}>
          {formatCount(line.row.noData)}
        </AppText>
        <View style={styles.shareCell}>
          <ShareBar share={line.share} />
        </View>
      </View>
      {measuresWithLongNames.map((measure) => (
        <AppText key={measure} variant="caption" color="textSecondary">
          {QUANTITIES_TEXT.measures[measure]}: {line.figures[measure]?.secondaryText}
        </AppText>
      ))}
    </Touchable>
  );
}
