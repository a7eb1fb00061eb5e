import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { RECORDS_TEXT } from '../../constants/text/recordsText';
import type { RootScreenProps } from '../../navigation/routes';
import { useModelSummary } from '../../store/useModelSummary';
import { useLayout } from '../../theme/useLayout';
import { getPluralClassLabel } from '../../utils/classLabels';
import { RecordList } from './RecordList';

export function RecordListScreen({ route }: RootScreenProps<'RecordList'>): ReactElement {
  const { modelId, className } = route.params;
  const { isWide } = useLayout();
  const classCounts = useModelSummary(modelId).data?.classCounts;
  const recordCount = classCounts?.find(({ name }) => name === className)?.count ?? 0;
  return (
    <ScreenFrame
      title={getPluralClassLabel(className)}
      subtitle={RECORDS_TEXT.listSubtitle(className, recordCount)}
    >
      <RecordList modelId={modelId} className={className} hasDetailPane={isWide} />
    </ScreenFrame>
  );
}
