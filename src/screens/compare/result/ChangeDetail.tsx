import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { LabelValue } from '../../../components/common/LabelValue';
import { COMMON_TEXT } from '../../../constants/text/commonText';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import { ELEMENT_DETAIL_TEXT } from '../../../constants/text/elementDetailText';
import { useModelFile } from '../../../store/libraryStore';
import { layoutStyles } from '../../../theme/layoutStyles';
import { formatEntityName } from '../../../utils/formatEntityName';
import { ElementDetailView } from '../../element-detail/ElementDetailView';
import { useCompareStyles } from '../compareStyles';
import { describeElement } from '../describeChange';
import { FieldChanges } from '../FieldChanges';
import { ChangeActions, type ChangeProps } from './ChangeActions';
import { ViewButtons } from './ViewButtons';

/** The changed fields. An element without any shows its own detail, if its model is parsed. */
export function ChangeDetail({ comparison, change }: ChangeProps): ReactElement {
  const { side, id, guid, fields } = change;
  const styles = useCompareStyles();
  const modelId = comparison.modelIds[side];
  const isModelReady = useModelFile(modelId)?.parseStatus === 'ready';

  if (fields.length === 0 && isModelReady) {
    return (
      <>
        <ElementDetailView modelId={modelId} entityId={id} canShowIn3d={false} />
        <View style={[layoutStyles.wrappingRow, styles.detailFooter]}>
          <ViewButtons comparisonId={comparison.id} entity={{ side, id }} />
        </View>
      </>
    );
  }
  return (
    <>
      <ScrollView
        key={id}
        focusable
        role="region"
        aria-label={COMPARE_TEXT.changeDetail}
        contentContainerStyle={layoutStyles.content}
      >
        <View>
          <AppText role="heading" aria-level={2} variant="title">
            {formatEntityName(change)}
          </AppText>
          <AppText color="textSecondary">{describeElement(change)}</AppText>
        </View>
        <LabelValue label={ELEMENT_DETAIL_TEXT.guid} value={guid ?? COMMON_TEXT.noValue} />
        <FieldChanges fields={fields} />
      </ScrollView>
      <View style={styles.detailFooter}>
        <ChangeActions comparison={comparison} change={change} />
      </View>
    </>
  );
}
