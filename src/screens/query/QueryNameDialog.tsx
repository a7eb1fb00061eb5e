import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../components/common/FormTextField';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { QUERY_TEXT } from '../../constants/text/queryText';
import { useSavedQueries } from './useSavedQueries';

interface QueryNameDialogProps {
  title: string;
  initialName: string;
  /** The query that is being renamed, whose own name is not taken. */
  queryId?: string;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

const NAME_SCHEMA = z.object({ name: z.string().trim().min(1, COMMON_TEXT.nameRequired) });

/** Says so, and changes its button, when the name would replace another saved query. */
export function QueryNameDialog({
  title,
  initialName,
  queryId,
  onSubmit,
  onCancel,
}: QueryNameDialogProps): ReactElement {
  const savedQueries = useSavedQueries().data ?? [];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(NAME_SCHEMA),
    defaultValues: { name: initialName },
  });
  const typedName = useWatch({ control, name: 'name' }).trim();
  const isTaken = savedQueries.some(({ id, name }) => name === typedName && id !== queryId);
  const submitName = (): void => void handleSubmit(({ name }) => onSubmit(name))();
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={isTaken ? QUERY_TEXT.replace : COMMON_TEXT.save}
      isDestructive={isTaken}
      onConfirm={submitName}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="name"
        label={QUERY_TEXT.name}
        hint={isTaken ? QUERY_TEXT.nameTaken : null}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={isTaken ? undefined : submitName}
      />
    </ConfirmDialog>
  );
}
