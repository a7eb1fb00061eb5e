import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { COMMON_TEXT } from '../../constants/text/commonText';
import { FormTextField } from '../common/FormTextField';
import { ConfirmDialog } from './ConfirmDialog';

interface PromptDialogProps {
  title: string;
  label: string;
  initialValue?: string;
  confirmLabel: string;
  /** Receives the trimmed name, which is never empty. */
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

const PROMPT_SCHEMA = z.object({ name: z.string().trim().min(1, COMMON_TEXT.nameRequired) });

export function PromptDialog({
  title,
  label,
  initialValue = '',
  confirmLabel,
  onSubmit,
  onCancel,
}: PromptDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(PROMPT_SCHEMA),
    defaultValues: { name: initialValue },
  });
  const submitName = (): void => void handleSubmit(({ name }) => onSubmit(name))();
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={confirmLabel}
      onConfirm={submitName}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="name"
        label={label}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
