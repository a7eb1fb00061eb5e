import type { ReactElement } from 'react';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { RootScreenProps } from '../../navigation/routes';
import { NoteActions } from './NoteActions';
import { NoteDetailView } from './NoteDetailView';

export function NoteDetailScreen({
  route,
  navigation,
}: RootScreenProps<'NoteDetail'>): ReactElement {
  return (
    <ScreenFrame
      title={NOTES_TEXT.note}
      actions={<NoteActions noteKey={route.params} onDeleted={() => navigation.goBack()} />}
    >
      <NoteDetailView noteKey={route.params} />
    </ScreenFrame>
  );
}
