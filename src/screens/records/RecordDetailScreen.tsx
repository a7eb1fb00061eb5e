import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { RECORDS_TEXT } from '../../constants/text/recordsText';
import type { RootScreenProps } from '../../navigation/routes';
import { RecordView } from './RecordView';

export function RecordDetailScreen({ route }: RootScreenProps<'RecordDetail'>): ReactElement {
  return (
    <ScreenFrame title={RECORDS_TEXT.title}>
      <RecordView {...route.params} />
    </ScreenFrame>
  );
}
