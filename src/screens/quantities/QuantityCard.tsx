import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import { Card } from '../../components/common/Card';
import { QUANTITIES_TEXT } from '../../constants/text/quantitiesText';
import { getClassIcon } from '../../utils/classIcons';
import { formatCount } from '../../utils/formatNumber';
import { useQuantitiesStyles } from './quantitiesStyles';
import type { QuantityLine } from './quantityTable';
import { ShareBar } from './ShareBar';

interface QuantityCardProps {
  line: QuantityLine;
  onPress: () => void;
}

const TOTALS = ['area', 'volume', 'measuredVolume'] as const;

/** One row of the table, for a screen that is too narrow for its columns. */
export function QuantityCard({ line, onPress }: QuantityCardProps): ReactElement {
  const styles = useQuantitiesStyles();
  const { row, figures } = line;
  const totals = TOTALS.flatMap((measure) =>
    figures[measure] ? [{ measure, ...figures[measure] }] : [],
  );
  return (
    <Card
      title={line.label}
      subtitle={row.type}
      icon={getClassIcon(row.type)}
      trailing={<Badge label={formatCount(row.count)} tone="info" />}
      onPress={onPress}
    >
      {totals.length > 0 && (
        <View style={styles.figures}>
          {totals.map(({ measure, text, secondaryText }) => (
            <View key={measure} style={styles.figure}>
              <AppText variant="captionLabel">{QUANTITIES_TEXT.measures[measure]}</AppText>
              <AppText variant="heading" color="primary">
                {text}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {secondaryText}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <ShareBar share={line.share} />
      {row.noData > 0 && (
        <BadgeRow>
          <Badge label={QUANTITIES_TEXT.noDataCount(row.noData)} />
        </BadgeRow>
      )}
    </Card>
  );
}
