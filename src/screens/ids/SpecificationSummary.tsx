import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { IDS_TEXT } from '../../constants/text/idsText';
import type { SpecificationResult } from '../../engine/ids/idsResult';
import { layoutStyles } from '../../theme/layoutStyles';
import { describeOutcome, listCaveats } from './describeResults';
import { useIdsStyles } from './idsStyles';
import { StateBadge } from './StateBadge';

export function SpecificationSummary({
  specification,
}: {
  specification: SpecificationResult;
}): ReactElement {
  const { name, state, description, instructions, applicability } = specification;
  const styles = useIdsStyles();
  return (
    <View style={layoutStyles.column}>
      <AppText role="heading" aria-level={2} variant="title">
        {name}
      </AppText>
      <View style={layoutStyles.row}>
        <StateBadge state={state} />
        <AppText variant="row" style={layoutStyles.fill}>
          {describeOutcome(specification)}
        </AppText>
      </View>
      {description !== null && <AppText color="textSecondary">{description}</AppText>}
      {listCaveats(specification).map((caveat, index) => (
        <Banner key={index} tone="warn" {...caveat} />
      ))}
      {instructions !== null && <Banner title={IDS_TEXT.instructions} message={instructions} />}
      {applicability.length > 0 && (
        <View style={styles.textGroup}>
          <AppText variant="captionLabel" color="textSecondary">
            {IDS_TEXT.appliesTo}
          </AppText>
          {applicability.map((sentence, index) => (
            <AppText key={index} variant="row">
              {sentence}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}
