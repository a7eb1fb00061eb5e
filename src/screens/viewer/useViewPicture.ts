import type { Vector3 } from 'three';
import type { PictureMark } from '../../engine/export/picture/pictureMark';
import { useServices } from '../../services/servicesContext';
import { useUnitDisplay } from '../../store/useUnitDisplay';
import { useTheme } from '../../theme/useTheme';
import { projectPoint, type ScreenPoint } from '../../viewer/camera/cameraState';
import { measureBetween } from '../../viewer/measure/measurement';
import { layOutDimension } from './measure/dimensionLayout';
import { useLengthFormat } from './measure/useLengthFormat';
import { readRoomLabels } from './plan/readRoomLabels';
import { listRoomsInView, placeRoomLabels } from './plan/roomLabelLayout';
import { useViewer, type Viewer } from './viewerContext';

async function listRoomMarks(
  { modelId, scene, store, size }: Viewer,
  isMetric: boolean,
): Promise<PictureMark[]> {
  const { plan } = store.getState();
  const model = scene.getModel(modelId);
  if (!plan || !model) return [];
  const camera = scene.camera.getState();
  const boundsById = model.getBoundsById(plan.rooms.map(({ id }) => id));
  const rooms = listRoomsInView(plan.rooms, boundsById, camera, size);
  return placeRoomLabels(await readRoomLabels(model, rooms, isMetric), camera, size);
}

function listMeasureMarks(
  { scene, store, size }: Viewer,
  formatLength: (metres: number) => string,
): PictureMark[] {
  const [start, end] = store.getState().measurePoints.map(({ point }) => point);
  if (!end) return [];
  const projectToScreen = (point: Vector3): ScreenPoint | null =>
    projectPoint(scene.camera.getState(), size, point);
  const { lines, tagPosition } = layOutDimension(start, end, projectToScreen);
  const marks: PictureMark[] = [...lines];
  for (const center of [start, end].map(projectToScreen)) {
    if (center) marks.push({ kind: 'point', center });
  }
  const text = formatLength(measureBetween(start, end).distance);
  if (tagPosition) marks.push({ kind: 'tag', center: tagPosition, text });
  return marks;
}

/** Returns a function that writes the view, with its room labels and measurement, as a PNG. */
export function useViewPicture(): (path: string) => Promise<void> {
  const viewer = useViewer();
  const { engine, files, pictures } = useServices();
  const { colors } = useTheme();
  const { isMetric } = useUnitDisplay(viewer.modelId);
  const formatLength = useLengthFormat();

  return async (path) => {
    // All three read the camera before any await, so they agree while it is moving.
    const [roomMarks, measureMarks] = await Promise.all([
      listRoomMarks(viewer, isMetric),
      listMeasureMarks(viewer, formatLength),
      pictures.writeScenePicture(viewer.scene, path),
    ]);
    const marks = [...roomMarks, ...measureMarks];
    if (marks.length === 0) return;
    const sizeBytes = (await files.getInfo(path))?.sizeBytes ?? 0;
    await engine.runJob(
      'annotatePicture',
      { file: { path, sizeBytes }, viewWidth: viewer.size.width, marks, colors },
      { isInteractive: true },
    );
  };
}
