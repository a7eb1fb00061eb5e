import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import type { RootScreenProps } from '../../navigation/routes';
import { FilteredElementList } from './FilteredElementList';

export function ElementListScreen({ route }: RootScreenProps<'ElementList'>): ReactElement {
  return <FilteredElementList {...route.params} Frame={ScreenFrame} />;
}
