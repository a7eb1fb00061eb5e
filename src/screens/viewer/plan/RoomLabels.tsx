import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useCameraState } from '../../../components/viewport/useViewCamera';
import { useViewportStyles } from '../../../components/viewport/viewportStyles';
import type { StoreyPlan } from '../../../database/viewer/storeyPlanDao';
import { useSettingsStore } from '../../../store/settingsStore';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { layoutStyles } from '../../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useViewer } from '../viewerContext';
import { readRoomLabels } from './readRoomLabels';
import { listRoomsInView, placeRoomLabels, type PlacedRoomLabel } from './roomLabelLayout';

function RoomLabelView({ label }: { label: PlacedRoomLabel }): ReactElement {
  const styles = useStyles();
  const { center, width, height, name, maxNameLineCount, area } = label;
  const placement = { width, height, left: center.x - width / 2, top: center.y - height / 2 };
  return (
    <View style={[styles.room, placement]}>
      <View style={styles.label}>
        <AppText
          variant="captionLabel"
          numberOfLines={maxNameLineCount}
          style={layoutStyles.centeredText}
        >
          {name}
        </AppText>
        {area !== null && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {area}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Reads the shapes of only those rooms that are in view, since a storey can have thousands. */
export function RoomLabels({ plan }: { plan: StoreyPlan }): ReactElement {
  const { passiveOverlay } = useViewportStyles();
  const { modelId, scene, size, isLoaded } = useViewer();
  const camera = useCameraState(scene.camera);
  const isMetric = useSettingsStore((settings) => settings.lengthUnit === 'metric');
  const model = useMemo(
    () => (isLoaded ? scene.getModel(modelId) : undefined),
    [scene, modelId, isLoaded],
  );
  const boundsById = useMemo(
    () => model?.getBoundsById(plan.rooms.map(({ id }) => id)),
    [model, plan],
  );
  const rooms = boundsById ? listRoomsInView(plan.rooms, boundsById, camera, size) : [];
  const { data: labels = [] } = useQuery({
    queryKey: ['roomLabels', modelId, isMetric, rooms.map(({ id }) => id)],
    queryFn: () => (model ? readRoomLabels(model, rooms, isMetric) : []),
    placeholderData: keepPreviousData,
    gcTime: 0,
    structuralSharing: false,
    throwOnError: true,
  });

  return (
    <View style={passiveOverlay}>
      {placeRoomLabels(labels, camera, size).map((label) => (
        <RoomLabelView key={label.id} label={label} />
      ))}
    </View>
  );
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
