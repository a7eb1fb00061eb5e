import type { ReactElement } from 'react';
import { Select } from '../../components/common/Select';
import { NOTES_TEXT } from '../../constants/text/notesText';
import { STANDARD_PRIORITIES, STANDARD_STATUSES } from '../../engine/bcf/bcfTopic';
import { listValueOptions } from './noteLabels';
import { useNoteSummaries } from './noteQueries';
import { useNotesStyles } from './notesStyles';

interface NoteValueSelectProps {
  modelId: string;
  field: 'status' | 'priority';
  value: string;
  onChange: (value: string) => void;
}

const STANDARD_VALUES = { status: STANDARD_STATUSES, priority: STANDARD_PRIORITIES };

/** Offers the standard values, and those that the office's notes on this model use. */
export function NoteValueSelect({
  modelId,
  field,
  value,
  onChange,
}: NoteValueSelectProps): ReactElement {
  const styles = useNotesStyles();
  const usedValues = useNoteSummaries(modelId).data?.map((note) => note[field]) ?? [];
  return (
    <Select
      label={NOTES_TEXT.fields[field]}
      value={value}
      options={listValueOptions([...STANDARD_VALUES[field], ...usedValues.filter(Boolean), value])}
      onChange={onChange}
      style={styles.valueSelect}
    />
  );
}
