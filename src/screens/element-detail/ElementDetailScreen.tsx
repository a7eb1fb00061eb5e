import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ELEMENT_DETAIL_TEXT } from '../../constants/text/elementDetailText';
import type { RootScreenProps } from '../../navigation/routes';
import { ElementDetailView } from './ElementDetailView';

export function ElementDetailScreen({ route }: RootScreenProps<'ElementDetail'>): ReactElement {
  return (
    <ScreenFrame title={ELEMENT_DETAIL_TEXT.title}>
      <ElementDetailView {...route.params} hasSearchShortcut />
    </ScreenFrame>
  );
}
