import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { IDS_TEXT } from '../../constants/text/idsText';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { IdsFailure } from '../../database/ids/idsFailureDao';
import type { SpecificationResult } from '../../engine/ids/idsResult';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useShowIn3d } from '../../navigation/useShowIn3d';
import { layoutStyles } from '../../theme/layoutStyles';
import { getClassLabel } from '../../utils/classLabels';
import { formatEntityName } from '../../utils/formatEntityName';
import { AddNoteButton } from '../notes/AddNoteButton';
import { createFailureDraft } from './createFailureDraft';
import { useIdsStyles } from './idsStyles';

interface FailureCardProps {
  modelId: string;
  specification: SpecificationResult;
  failure: IdsFailure;
  /** When defined, only the finding for this requirement shows. */
  requirementIndex: number | undefined;
}

const COLLAPSED_FINDING_COUNT = 3;

function FindingLines({ expected, found }: { expected: string; found: string }): ReactElement {
  const styles = useIdsStyles();
  return (
    <View style={styles.finding}>
      <View style={styles.findingLine}>
        <AppText variant="caption" color="textSecondary" style={styles.findingLabel}>
          {IDS_TEXT.required}
        </AppText>
        <AppText style={layoutStyles.fill}>{expected}</AppText>
      </View>
      <View style={styles.findingLine}>
        <AppText variant="caption" color="textSecondary" style={styles.findingLabel}>
          {IDS_TEXT.found}
        </AppText>
        <AppText variant="row" color="errorText" style={layoutStyles.fill}>
          {found}
        </AppText>
      </View>
    </View>
  );
}

export const FailureCard = memo(function FailureCard({
  modelId,
  specification,
  failure,
  requirementIndex,
}: FailureCardProps): ReactElement {
  const { id, className, storeyName, hasDetail } = failure;
  const navigation = useRootNavigation();
  const { showElement } = useShowIn3d();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = formatEntityName(failure);
  const findings = failure.findings.filter(
    (finding) => requirementIndex === undefined || finding.requirementIndex === requirementIndex,
  );
  const visibleFindings = isExpanded ? findings : findings.slice(0, COLLAPSED_FINDING_COUNT);
  const hiddenCount = findings.length - visibleFindings.length;

  const openDetail = (): void => {
    if (hasDetail) navigation.push('ElementDetail', { modelId, entityId: id });
    else navigation.push('RecordDetail', { modelId, recordId: id });
  };
  return (
    <Card
      title={name}
      subtitle={[getClassLabel(className), className, storeyName].filter(Boolean).join(' · ')}
      onPress={openDetail}
      actions={
        <>
          <AddNoteButton
            modelId={modelId}
            label={NOTES_TEXT.addNoteOn(name)}
            draft={createFailureDraft(modelId, specification, { ...failure, findings })}
          />
          {hasDetail && (
            <IconButton
              icon="cube-outline"
              label={IDS_TEXT.showElementIn3d(name)}
              onPress={() => showElement(modelId, id)}
            />
          )}
        </>
      }
      footer={
        hiddenCount > 0 && (
          <Button
            label={IDS_TEXT.showMore(hiddenCount)}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    >
      {visibleFindings.map(({ requirementIndex: index, found }) => (
        <FindingLines
          key={index}
          expected={specification.requirements[index].expected}
          found={found}
        />
      ))}
    </Card>
  );
});
