import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { Banner } from '../../../components/common/Banner';
import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import {
  getStoreyPlan,
  listPlanStoreys,
  type PlanStorey,
} from '../../../database/viewer/storeyPlanDao';
import { useServices } from '../../../services/servicesContext';
import { layoutStyles } from '../../../theme/layoutStyles';
import { SPACING } from '../../../theme/metrics';
import { describeError } from '../../../utils/describeError';
import { ToolPanel } from '../ToolPanel';
import { enterPlan } from '../viewerCommands';
import { useViewer, useViewerState } from '../viewerContext';

function findGroundStorey(storeys: readonly PlanStorey[]): PlanStorey | undefined {
  const getHeight = ({ elevation }: PlanStorey): number => Math.abs(elevation ?? 0);
  return [...storeys].sort((a, b) => getHeight(a) - getHeight(b))[0];
}

export function PlanPanel(): ReactElement {
  const { cache } = useServices().databases;
  const viewer = useViewer();
  const { modelId, store } = viewer;
  const scrollerRef = useRef<ScrollView>(null);
  const storeyId = useViewerState((state) => state.plan?.storey.id);
  const { data: storeys, error } = useQuery({
    queryKey: ['planStoreys', modelId],
    queryFn: () => listPlanStoreys(cache, modelId),
    staleTime: Infinity,
  });
  const { mutate: showStorey } = useMutation({
    mutationFn: (storey: PlanStorey) => getStoreyPlan(cache, modelId, storey),
    onSuccess: (plan) => store.getState().activeTool === 'plan' && enterPlan(viewer, plan),
  });

  useEffect(() => {
    const groundStorey = storeys && findGroundStorey(storeys);
    if (groundStorey && !store.getState().plan) showStorey(groundStorey);
  }, [storeys, store, showStorey]);

  const scrollToChip = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollerRef.current?.scrollTo({
      x: Math.max(nativeEvent.layout.x - SPACING.xxl, 0),
      animated: false,
    });

  return (
    <ToolPanel hint={storeys?.length === 0 ? VIEWER_TEXT.plan.noStoreys : VIEWER_TEXT.plan.hint}>
      {error && <Banner tone="fail" message={describeError(error).message} />}
      <ScrollView ref={scrollerRef} horizontal contentContainerStyle={layoutStyles.row}>
        {storeys?.map((storey) => (
          <View key={storey.id} onLayout={storey.id === storeyId ? scrollToChip : () => undefined}>
            <Chip
              label={storey.name}
              isSelected={storey.id === storeyId}
              onPress={() => showStorey(storey)}
            />
          </View>
        ))}
      </ScrollView>
    </ToolPanel>
  );
}
