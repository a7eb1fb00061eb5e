import { useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSpaceRules } from '../../components/viewport/useSpaceRules';
import { SPACE_TYPE_KEY, type ViewerState } from '../../store/viewer/viewerStore';
import type { SceneAppearance } from '../../viewer/modelScene';
import { useElementGroups } from './layers/useElementGroups';
import { buildStyleRules, listClippingPlanes, type StyleState } from './viewerAppearance';

function selectStyleState(state: ViewerState): StyleState {
  return {
    selection: state.selection,
    highlight: state.highlight,
    isolated: state.isolated,
    hiddenElements: state.hiddenElements,
    hiddenTypeKeys: state.hiddenTypeKeys,
    hiddenStoreyKeys: state.hiddenStoreyKeys,
    hiddenLegendKeys: state.hiddenLegendKeys,
    isXray: state.isXray,
    xrayModelIds: state.xrayModelIds,
    isOpenModelHidden: state.isOpenModelHidden,
    plan: state.plan,
  };
}

export function useViewerAppearance(
  store: StoreApi<ViewerState>,
  modelIds: readonly string[],
): Omit<SceneAppearance, 'colors'> {
  const styleState = useStore(store, useShallow(selectStyleState));
  const { plan, hiddenTypeKeys, hiddenStoreyKeys } = styleState;
  const colorBy = useStore(store, (state) => state.colorBy);
  const sectionPlanes = useStore(store, (state) => state.sectionPlanes);
  const guidePlane = useStore(store, (state) =>
    state.activeTool === 'section' ? state.sectionPlanes[state.activePlaneIndex] : null,
  );

  const hidesTypes = hiddenTypeKeys.some((key) => key !== SPACE_TYPE_KEY);
  const hidesStoreys = hiddenStoreyKeys.length > 0;
  const spaceRules = useSpaceRules(modelIds);
  const types = useElementGroups(modelIds, hidesTypes ? { kind: 'type' } : null).data;
  const storeys = useElementGroups(modelIds, hidesStoreys ? { kind: 'storey' } : null).data;
  const legend = useElementGroups(modelIds, colorBy).data;

  const styleRules = useMemo(() => {
    const groups = { types: types ?? [], storeys: storeys ?? [], legend: legend ?? [] };
    return buildStyleRules(styleState, { modelIds, spaceRules, ...groups });
  }, [styleState, modelIds, spaceRules, types, storeys, legend]);
  const clippingPlanes = useMemo(
    () => listClippingPlanes({ plan, sectionPlanes }),
    [plan, sectionPlanes],
  );
  return { styleRules, clippingPlanes, guidePlane, isFaded: plan !== null };
}
