import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { ELEMENT_DETAIL_TEXT } from '../../constants/text/elementDetailText';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { ElementDetail } from '../../database/element-detail/elementDetail';
import { createEntitySetOfIds } from '../../database/viewer/viewerDao';
import { useShowIn3d } from '../../navigation/useShowIn3d';
import { layoutStyles } from '../../theme/layoutStyles';
import { addLineBreakHints } from '../../utils/addLineBreakHints';
import { getClassIcon } from '../../utils/classIcons';
import { getClassLabel } from '../../utils/classLabels';
import { formatEntityName } from '../../utils/formatEntityName';
import { useStartNote } from '../notes/useStartNote';
import { useElementDetailStyles } from './elementDetailStyles';

interface DetailSummaryProps {
  modelId: string;
  detail: ElementDetail;
  canShowIn3d: boolean;
}

export function DetailSummary({ modelId, detail, canShowIn3d }: DetailSummaryProps): ReactElement {
  const styles = useElementDetailStyles();
  const { showElement } = useShowIn3d();
  const startNote = useStartNote();
  const isProduct = detail.isElement === 1 || detail.isSpatial === 1;
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.classIcon}>
          <Icon name={getClassIcon(detail.className)} size={28} />
        </View>
        <View style={layoutStyles.fill}>
          <AppText role="heading" aria-level={2} variant="heading" numberOfLines={4}>
            {addLineBreakHints(formatEntityName(detail))}
          </AppText>
          <AppText variant="row" color="textSecondary">
            {[getClassLabel(detail.className), detail.storey?.name].filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </View>
      {detail.hasDuplicateGuid === 1 && (
        <BadgeRow>
          <Badge tone="fail" label={ELEMENT_DETAIL_TEXT.duplicateGuid} />
        </BadgeRow>
      )}
      {isProduct && canShowIn3d && (
        <View style={layoutStyles.wrappingRow}>
          <Button
            icon="cube-outline"
            label={COMMON_TEXT.showIn3d}
            onPress={() => showElement(modelId, detail.id)}
            style={styles.action}
          />
          <Button
            icon="note-plus-outline"
            label={NOTES_TEXT.addNote}
            variant="quiet"
            onPress={() =>
              startNote(modelId, { entitySet: createEntitySetOfIds(modelId, [detail.id]) })
            }
            style={styles.action}
          />
        </View>
      )}
    </>
  );
}
