import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useCameraState } from '../../../components/viewport/useViewCamera';
import { useViewportStyles } from '../../../components/viewport/viewportStyles';
import type { PlanRoom, StoreyPlan } from '../../../database/viewer/storeyPlanDao';
import { useSettingsStore } from '../../../store/settingsStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { getViewHeight, projectPoint } from '../../../viewer/camera/cameraState';
import type { SceneModel } from '../../../viewer/model/sceneModel';
import {
  findLabelAnchor,
  measureFloorArea,
  type LabelAnchor,
} from '../../../viewer/plan/roomShape';
import { useViewer } from '../viewerContext';
import { formatRoomArea, formatRoomName } from './roomLabelText';

interface RoomLabel extends LabelAnchor {
  id: number;
  name: string;
  area: string;
}

/** A room that is smaller on screen gets its label once the plan is zoomed in. */
const MIN_LABEL_WIDTH = 56;
const LABEL_HEIGHT = 38;

async function readRoomLabels(
  model: SceneModel,
  rooms: readonly PlanRoom[],
  isMetric: boolean,
): Promise<RoomLabel[]> {
  const labels: RoomLabel[] = [];
  for (const room of rooms) {
    const { triangles } = await model.readElementGeometry(room.id);
    const anchor = findLabelAnchor(triangles);
    const area = formatRoomArea(room, measureFloorArea(triangles), isMetric);
    if (anchor) labels.push({ ...anchor, id: room.id, name: formatRoomName(room), area });
  }
  return labels;
}

export function RoomLabels({ plan }: { plan: StoreyPlan }): ReactElement {
  const styles = useStyles();
  const { passiveOverlay } = useViewportStyles();
  const { modelId, scene, size } = useViewer();
  const camera = useCameraState(scene.camera);
  const isMetric = useSettingsStore((settings) => settings.lengthUnit === 'metric');
  const { data: labels } = useQuery({
    queryKey: ['roomLabels', modelId, plan.storey.id, isMetric],
    queryFn: () => {
      const model = scene.getModel(modelId);
      return model ? readRoomLabels(model, plan.rooms, isMetric) : [];
    },
    structuralSharing: false,
    throwOnError: true,
  });
  const pixelsPerMetre = size.height / getViewHeight(camera);

  const renderLabel = ({ id, name, area, point, ...room }: RoomLabel): ReactElement | null => {
    const center = projectPoint(camera, size, point);
    const width = room.width * pixelsPerMetre + SPACING.md;
    if (
      !center ||
      width < MIN_LABEL_WIDTH + SPACING.md ||
      room.depth * pixelsPerMetre < LABEL_HEIGHT
    )
      return null;
    if (center.x < 0 || center.y < 0 || center.x > size.width || center.y > size.height)
      return null;
    return (
      <View
        key={id}
        style={[
          styles.room,
          { width, left: center.x - width / 2, top: center.y - LABEL_HEIGHT / 2 },
        ]}
      >
        <View style={styles.label}>
          <AppText variant="captionLabel" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {area}
          </AppText>
        </View>
      </View>
    );
  };

  return <View style={passiveOverlay}>{labels?.map(renderLabel)}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  room: { position: 'absolute', alignItems: 'center' },
  label: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
    opacity: 0.92,
  },
}));
