import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Chip } from '../../components/common/Chip';
import { Dialog } from '../../components/dialogs/Dialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { NOTES_TEXT } from '../../constants/text/notesText';
import type { NoteSummary } from '../../database/notes/notesDao';
import { layoutStyles } from '../../theme/layoutStyles';
import type { NoteFilter } from './noteFilter';
import { listValueOptions } from './noteLabels';

interface NoteFilterDialogProps {
  notes: NoteSummary[];
  filter: NoteFilter;
  onChange: (filter: NoteFilter) => void;
  onClose: () => void;
}

const FILTER_FIELDS = [
  { field: 'status', anyLabel: NOTES_TEXT.anyStatus },
  { field: 'priority', anyLabel: NOTES_TEXT.anyPriority },
] as const;

export function NoteFilterDialog({
  notes,
  filter,
  onChange,
  onClose,
}: NoteFilterDialogProps): ReactElement {
  return (
    <Dialog title={NOTES_TEXT.filterTitle} closeLabel={COMMON_TEXT.done} onClose={onClose}>
      {FILTER_FIELDS.map(({ field, anyLabel }) => (
        <View
          key={field}
          role="group"
          aria-label={NOTES_TEXT.fields[field]}
          style={layoutStyles.column}
        >
          <AppText variant="label">{NOTES_TEXT.fields[field]}</AppText>
          <View style={layoutStyles.wrappingRow}>
            <Chip
              label={anyLabel}
              isSelected={filter[field] === null}
              onPress={() => onChange({ ...filter, [field]: null })}
            />
            {listValueOptions(notes.map((note) => note[field])).map(({ label }) => (
              <Chip
                key={label}
                label={label}
                isSelected={filter[field] === label}
                onPress={() => onChange({ ...filter, [field]: label })}
              />
            ))}
          </View>
        </View>
      ))}
    </Dialog>
  );
}
