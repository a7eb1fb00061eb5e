import { SPACE_TYPE_KEY, type ViewerState } from '../../store/viewer/viewerStore';
import type { StyleRule } from '../../viewer/model/elementStates';
import type { ModelElements } from '../../viewer/modelScene';
import type { ClippingPlane } from '../../viewer/viewpoint';
import type { ElementGroup } from './layers/elementGroups';

export type StyleState = Pick<
  ViewerState,
  | 'selection'
  | 'highlight'
  | 'isolated'
  | 'hiddenElements'
  | 'hiddenTypeKeys'
  | 'hiddenStoreyKeys'
  | 'hiddenLegendKeys'
  | 'isXray'
  | 'xrayModelIds'
  | 'isOpenModelHidden'
  | 'plan'
>;

interface StyleSources {
  /** The open model comes first. */
  modelIds: readonly string[];
  spaceRules: readonly StyleRule[];
  types: readonly ElementGroup[];
  storeys: readonly ElementGroup[];
  legend: readonly ElementGroup[];
}

type Style = Omit<StyleRule, 'modelId' | 'ids'>;
type Target = Pick<StyleRule, 'modelId' | 'ids'>;

function applyStyle(targets: readonly (Target | null)[], style: Style): StyleRule[] {
  return targets.flatMap((target) =>
    target ? { modelId: target.modelId, ids: target.ids, ...style } : [],
  );
}

function listMembers(groups: readonly ElementGroup[], keys: readonly string[]): ModelElements[] {
  const keySet = new Set(keys);
  return groups.filter(({ key }) => keySet.has(key)).flatMap(({ members }) => members);
}

/** A later rule wins: whatever the user has hidden stays hidden, unless it is selected. */
export function buildStyleRules(state: StyleState, sources: StyleSources): StyleRule[] {
  const { isolated, highlight, selection, plan } = state;
  const models = sources.modelIds.map((modelId) => ({ modelId }));
  const xrayModels = models.filter(({ modelId }) => state.xrayModelIds.includes(modelId));
  const visibility = state.isXray || highlight ? 'ghost' : 'solid';
  const planRooms = plan && { modelId: sources.modelIds[0], ids: plan.rooms.map(({ id }) => id) };
  const hiddenTypeKeys = state.hiddenTypeKeys.filter((key) => key !== SPACE_TYPE_KEY);
  const hidden = [
    ...listMembers(sources.types, hiddenTypeKeys),
    ...listMembers(sources.storeys, state.hiddenStoreyKeys),
    ...listMembers(sources.legend, state.hiddenLegendKeys),
    ...state.hiddenElements,
    state.isOpenModelHidden ? models[0] : null,
  ];

  return [
    ...applyStyle(models, { visibility }),
    ...applyStyle(xrayModels, { visibility: 'ghost' }),
    ...applyStyle(isolated ? models : [], { visibility: 'hidden' }),
    ...(state.hiddenTypeKeys.includes(SPACE_TYPE_KEY) ? sources.spaceRules : []),
    ...applyStyle([isolated ?? planRooms], { visibility }),
    ...applyStyle([highlight], { visibility: 'solid' }),
    ...sources.legend.flatMap(({ members, color }) => applyStyle(members, { color })),
    ...applyStyle(hidden, { visibility: 'hidden' }),
    ...applyStyle([selection], { visibility: 'solid', isSelected: true }),
  ];
}

/** A plan suspends the section, and also cuts off the storeys under it. */
export function listClippingPlanes({
  plan,
  sectionPlanes,
}: Pick<ViewerState, 'plan' | 'sectionPlanes'>): ClippingPlane[] {
  if (!plan) return sectionPlanes;
  return [
    { location: plan.bounds.max, direction: [0, 0, 1] },
    { location: plan.bounds.min, direction: [0, 0, -1] },
  ];
}
