import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useCameraState } from '../../../components/viewport/useViewCamera';
import { useViewportStyles } from '../../../components/viewport/viewportStyles';
import type { PlanRoom, StoreyPlan } from '../../../database/viewer/storeyPlanDao';
import { useSettingsStore } from '../../../store/settingsStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { layoutStyles } from '../../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import {
  getViewHeight,
  projectPoint,
  type ScreenPoint,
  type ViewSize,
} from '../../../viewer/camera/cameraState';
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
const NAME_SIZE = { width: 48, height: 22 };
const NAME_AND_AREA_SIZE = { width: 64, height: 40 };
const WRAPPED_SIZE = { width: 64, height: 58 };

function isOnScreen({ x, y }: ScreenPoint, { width, height }: ViewSize): boolean {
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

async function readRoomLabels(
  model: SceneModel,
  rooms: readonly PlanRoom[],
  isMetric: boolean,
): Promise<RoomLabel[]> {
  const geometries = await model.readGeometries(rooms.map(({ id }) => id));
  return rooms.flatMap((room) => {
    const { triangles } = geometries[room.id];
    const anchor = findLabelAnchor(triangles);
    const area = formatRoomArea(room, measureFloorArea(triangles), isMetric);
    return anchor ? { ...anchor, id: room.id, name: formatRoomName(room), area } : [];
  });
}

export function RoomLabels({ plan }: { plan: StoreyPlan }): ReactElement {
  const styles = useStyles();
  const { passiveOverlay } = useViewportStyles();
  const { modelId, scene, size, isLoaded } = useViewer();
  const camera = useCameraState(scene.camera);
  const isMetric = useSettingsStore((settings) => settings.lengthUnit === 'metric');
  const { data: labels } = useQuery({
    queryKey: ['roomLabels', modelId, plan.storey.id, isMetric],
    queryFn: () => {
      const model = scene.getModel(modelId);
      return model ? readRoomLabels(model, plan.rooms, isMetric) : [];
    },
    enabled: isLoaded,
    structuralSharing: false,
    throwOnError: true,
  });
  const pixelsPerMetre = size.height / getViewHeight(camera);

  const renderLabel = ({ id, name, area, point, ...room }: RoomLabel): ReactElement | null => {
    const center = projectPoint(camera, size, point);
    const width = room.width * pixelsPerMetre;
    const height = room.depth * pixelsPerMetre;
    const fitsInRoom = (label: ViewSize): boolean => width >= label.width && height >= label.height;
    if (!center || !isOnScreen(center, size) || !fitsInRoom(NAME_SIZE)) return null;
    const placement = { width, height, left: center.x - width / 2, top: center.y - height / 2 };
    return (
      <View key={id} style={[styles.room, placement]}>
        <View style={styles.label}>
          <AppText
            variant="captionLabel"
            numberOfLines={fitsInRoom(WRAPPED_SIZE) && name.includes(' ') ? 2 : 1}
            style={layoutStyles.centeredText}
          >
            {name}
          </AppText>
          {fitsInRoom(NAME_AND_AREA_SIZE) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {area}
            </AppText>
          )}
        </View>
      </View>
    );
  };

  return <View style={passiveOverlay}>{labels?.map(renderLabel)}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  room: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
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
