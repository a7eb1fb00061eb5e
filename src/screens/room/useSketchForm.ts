import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm, type Control } from 'react-hook-form';
import { ROOM_TEXT } from '../../constants/text/roomText';
import { DEFAULT_WALL_THICKNESS } from '../../engine/room/roomPlan';
import { MEASURED_WALL_COUNTS, type RoomShape } from '../../engine/room/roomShapes';
import type { OpeningKind } from '../../engine/writer/wallLayout';
import { formatMetres } from '../../utils/formatNumber';
import { showNotice } from '../../utils/showNotice';
import { buildSketchDraft, type SketchDraft } from './sketchDraft';
import { sketchSchema, type SketchValues } from './sketchSchema';
import { useSaveRoom } from './useSaveRoom';

interface SketchForm {
  control: Control<SketchValues>;
  values: SketchValues;
  draft: SketchDraft;
  openingFields: { id: string; kind: OpeningKind }[];
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  changeShape: (shape: RoomShape) => void;
  addOpening: (kind: OpeningKind) => void;
  removeOpening: (index: number) => void;
  submitForm: () => void;
}

const DEFAULT_VALUES: SketchValues = {
  roomName: ROOM_TEXT.defaultRoomName,
  shape: 'rectangular',
  wallLengths: ['', ''],
  height: '',
  wallThickness: formatMetres(DEFAULT_WALL_THICKNESS),
  openings: [],
};

const DEFAULT_OPENING_SIZES = {
  door: { width: '0.9 m', height: '2.1 m', sillHeight: '0' },
  window: { width: '1.2 m', height: '1.2 m', sillHeight: '0.9 m' },
};

export function useSketchForm(): SketchForm {
  const saveRoom = useSaveRoom();
  const { control, watch, setValue, handleSubmit, formState } = useForm<SketchValues>({
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(sketchSchema, undefined, { raw: true }),
    mode: 'onTouched',
  });
  const openings = useFieldArray({ control, name: 'openings' });
  const values = watch();
  const draft = buildSketchDraft(values);

  const reportErrors = (): void => showNotice('fail', ROOM_TEXT.fixErrors);
  const saveIfOpeningsFit = (): void => {
    if (draft.openingErrors.some((error) => error !== null)) reportErrors();
    else saveRoom.mutate({ roomName: values.roomName.trim(), plan: draft.plan });
  };

  return {
    control,
    values,
    draft,
    openingFields: openings.fields,
    hasUnsavedChanges: formState.isDirty && !saveRoom.isSuccess,
    isSaving: saveRoom.isPending,
    changeShape: (shape) => {
      const length = MEASURED_WALL_COUNTS[shape];
      setValue('shape', shape);
      setValue(
        'wallLengths',
        Array.from({ length }, (_, index) => values.wallLengths[index] ?? ''),
      );
    },
    addOpening: (kind) =>
      openings.append({ kind, wallIndex: 0, offset: '', ...DEFAULT_OPENING_SIZES[kind] }),
    removeOpening: openings.remove,
    submitForm: () => void handleSubmit(saveIfOpeningsFit, reportErrors)(),
  };
}
