import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { BadgeRow } from '../../components/common/BadgeRow';
import { LabelValue } from '../../components/common/LabelValue';
import { LIBRARY_TEXT } from '../../constants/text/libraryText';
import type { ModelFile, ParseStatus } from '../../database/library/modelFile';
import type { Tone } from '../../theme/tones';
import { formatRelativeTime } from '../../utils/formatDate';
import { formatFileSize } from '../../utils/formatNumber';

interface ModelFactsProps {
  model: ModelFile;
  isImporting: boolean;
}

const STATUS_TONES: Record<ParseStatus, Tone> = {
  pending: 'warn',
  parsing: 'info',
  ready: 'pass',
  failed: 'fail',
};

export function ModelFacts({ model, isImporting }: ModelFactsProps): ReactElement {
  const { parseStatus, schema, entityCount } = model;
  return (
    <>
      <View>
        <LabelValue label={LIBRARY_TEXT.size} value={formatFileSize(model.sizeBytes)} />
        <LabelValue label={LIBRARY_TEXT.lastOpened} value={formatRelativeTime(model.openedAt)} />
      </View>
      {parseStatus === 'failed' && (
        <View role="alert">
          <AppText variant="label" color="errorText">
            {model.parseError}
          </AppText>
          {model.parseErrorDetail !== null && <AppText>{model.parseErrorDetail}</AppText>}
        </View>
      )}
      {parseStatus === 'pending' && !isImporting && (
        <AppText color="textSecondary">{LIBRARY_TEXT.pendingHint}</AppText>
      )}
      <BadgeRow>
        <Badge label={LIBRARY_TEXT.statuses[parseStatus]} tone={STATUS_TONES[parseStatus]} />
        {schema !== null && (
          <Badge label={schema === 'OTHER' ? LIBRARY_TEXT.otherSchema : schema} />
        )}
        {entityCount > 0 && <Badge label={LIBRARY_TEXT.entityCount(entityCount)} />}
        {model.source === 'scanned' && <Badge label={LIBRARY_TEXT.capturedRoom} />}
      </BadgeRow>
    </>
  );
}
