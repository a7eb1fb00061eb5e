import { useState, type ReactElement } from 'react';
import { Card } from '../../components/common/Card';
import { TextField } from '../../components/common/TextField';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { setAuthorName, useAuthorStore } from '../../store/notes/authorStore';

/** The author's name, as a card of Settings. */
export function AuthorCard(): ReactElement {
  // The stored name is trimmed, so the input keeps its own text.
  const [typedName, setTypedName] = useState(useAuthorStore.getState().authorName);
  return (
    <Card title={NOTES_TEXT.authorSetting} icon="account-edit-outline">
      <TextField
        label={NOTES_TEXT.author}
        hint={NOTES_TEXT.authorSettingHint}
        autoCorrect={false}
        value={typedName}
        onChangeText={(name: string) => {
          setTypedName(name);
          setAuthorName(name);
        }}
      />
    </Card>
  );
}
