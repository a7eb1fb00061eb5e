import type { Vector3 } from 'three';
import { createStore, type StoreApi } from 'zustand';
import type { Grouping } from '../../database/viewer/shapeGroupDao';
import type { StoreyPlan } from '../../database/viewer/storeyPlanDao';
import type { CameraState, ScreenPoint } from '../../viewer/camera/cameraState';
import type { SnappedPoint } from '../../viewer/measure/snapping';
import type { ModelElements } from '../../viewer/modelScene';
import type { ClippingPlane } from '../../viewer/viewpoint';

export type ToolName = 'views' | 'layers' | 'plan' | 'section' | 'measure' | 'color';

export interface Selection extends ModelElements {
  /** The entity whose shapes `ids` are. Null for several unrelated elements. */
  entityId: number | null;
  /** Where it was tapped, if it was. */
  point?: Vector3;
}

/** A measuring point that is being chosen. */
export interface MeasureProbe {
  pointer: ScreenPoint;
  snap: SnappedPoint | null;
  /** The index of the point that is being dragged. Null for a new point. */
  pointIndex: number | null;
  isPressed: boolean;
}

export interface ViewerState {
  activeTool: ToolName | null;
  addedModelIds: string[];
  isOpenModelHidden: boolean;
  selection: Selection | null;
  /** A list from another screen, which is drawn solid in a ghost of the model. */
  highlight: (ModelElements & { title: string }) | null;
  isolated: ModelElements | null;
  hiddenElements: ModelElements[];
  /** The keys of the unticked groups in the Layers lists and in the legend. */
  hiddenTypeKeys: string[];
  hiddenStoreyKeys: string[];
  hiddenLegendKeys: string[];
  isXray: boolean;
  /** Models that are ghosts by themselves, such as the architecture around the services. */
  xrayModelIds: string[];
  colorBy: Grouping | null;
  plan: (StoreyPlan & { previousCamera: CameraState }) | null;
  sectionPlanes: ClippingPlane[];
  activePlaneIndex: number;
  measurePoints: SnappedPoint[];
  measureProbe: MeasureProbe | null;
}

export const SPACE_TYPE_KEY = 'IfcSpace';

/** The state of a view that hides and cuts nothing but spaces. */
export const UNFILTERED_VIEW = {
  activeTool: null,
  isOpenModelHidden: false,
  selection: null,
  highlight: null,
  isolated: null,
  hiddenElements: [],
  hiddenTypeKeys: [SPACE_TYPE_KEY],
  hiddenStoreyKeys: [],
  hiddenLegendKeys: [],
  isXray: false,
  xrayModelIds: [],
  plan: null,
  sectionPlanes: [],
  activePlaneIndex: 0,
  measurePoints: [],
  measureProbe: null,
} satisfies Partial<ViewerState>;

/** Each 3D screen has its own store, which ends with it. */
export function createViewerStore(): StoreApi<ViewerState> {
  return createStore<ViewerState>(() => ({ ...UNFILTERED_VIEW, addedModelIds: [], colorBy: null }));
}
