import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { BadgeRow } from '../../../components/common/BadgeRow';
import { IconButton } from '../../../components/common/IconButton';
import { RowText } from '../../../components/common/RowText';
import { useViewportStyles } from '../../../components/viewport/viewportStyles';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import type { Comparison } from '../../../database/compare/comparison';
import { layoutStyles } from '../../../theme/layoutStyles';
import { formatEntityName } from '../../../utils/formatEntityName';
import { ChangeBadge } from '../ChangeBadge';
import { describeElement } from '../describeChange';
import { FieldChanges } from '../FieldChanges';
import { useCompareLayout } from '../useCompareLayout';
import { useOpenElementDetail } from '../useOpenElementDetail';
import type { Selection } from './useSyncedSelection';
import { useViewStyles } from './viewStyles';

interface SelectionCardProps {
  comparison: Comparison;
  selection: Selection;
  onClose: () => void;
}

export function SelectionCard({
  comparison: { modelIds, hasShapes },
  selection: { side, id, entity, isElement, changes },
  onClose,
}: SelectionCardProps): ReactElement {
  const styles = useViewStyles();
  const { floating } = useViewportStyles();
  const { isLandscapePhone } = useCompareLayout();
  const { openDetail } = useOpenElementDetail(modelIds[side], id);
  const fields = changes.flatMap((change) => change.fields);
  return (
    <View
      role="region"
      aria-label={COMPARE_TEXT.selectedElement}
      aria-live="polite"
      style={[floating, styles.selectionCard, isLandscapePhone && styles.sideCard]}
    >
      <View style={layoutStyles.row}>
        <RowText
          title={formatEntityName(entity)}
          subtitle={describeElement(entity)}
          maxLineCount={2}
        />
        <IconButton
          icon="information-outline"
          label={COMPARE_TEXT.elementDetail}
          onPress={openDetail}
        />
        <IconButton icon="close" label={COMPARE_TEXT.clearSelection} onPress={onClose} />
      </View>
      <BadgeRow>
        {changes.map(({ kind }) => (
          <ChangeBadge key={kind} kind={kind} />
        ))}
        {isElement && changes.length === 0 && (
          <Badge label={hasShapes ? COMPARE_TEXT.noChanges : COMPARE_TEXT.noDataChanges} />
        )}
      </BadgeRow>
      {fields.length > 0 && (
        <ScrollView key={id} focusable style={styles.selectionFields}>
          <FieldChanges fields={fields} />
        </ScrollView>
      )}
    </View>
  );
}
