import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import type { RootScreenProps } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';
import { RecordList } from './RecordList';

export function RecordListScreen({ route }: RootScreenProps<'RecordList'>): ReactElement {
  const { isWide } = useLayout();
  return <RecordList {...route.params} Frame={ScreenFrame} hasDetailPane={isWide} />;
}
