import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { COMPARE_TEXT } from '../../../constants/text/compareText';
import type { ModelPair } from '../../../database/compare/comparison';

interface ModelPairForm extends Pick<UseFormReturn<ModelPair>, 'control' | 'handleSubmit'> {
  swapModels(): void;
  /** One model becomes B, or A if it is the only one. Of several, the first two become A and B. */
  selectModels(modelIds: string[]): void;
}

const MODEL_ID_SCHEMA = z.string().min(1, COMPARE_TEXT.modelRequired);
const MODEL_PAIR_SCHEMA = z.object({ A: MODEL_ID_SCHEMA, B: MODEL_ID_SCHEMA });

/** A Library of exactly two models leaves no choice. The one that was added first is the base. */
function getInitialPair(libraryIds: string[], modelAId: string | undefined): ModelPair {
  if (libraryIds.length !== 2) return { A: modelAId ?? '', B: '' };
  const A = modelAId ?? String(Math.min(...libraryIds.map(Number)));
  return { A, B: libraryIds.find((id) => id !== A) ?? '' };
}

export function useModelPairForm(libraryIds: string[], initialModelAId?: string): ModelPairForm {
  const { control, handleSubmit, getValues, reset } = useForm<ModelPair>({
    resolver: zodResolver(MODEL_PAIR_SCHEMA),
    defaultValues: getInitialPair(libraryIds, initialModelAId),
  });
  return {
    control,
    handleSubmit,
    swapModels: () => reset({ A: getValues('B'), B: getValues('A') }),
    selectModels([firstId, secondId]): void {
      const baseId = getValues('A') || libraryIds.find((id) => id !== firstId);
      if (secondId) reset({ A: firstId, B: secondId });
      else if (firstId) reset(baseId ? { A: baseId, B: firstId } : { A: firstId, B: '' });
    },
  };
}
