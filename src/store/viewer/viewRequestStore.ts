import { create } from 'zustand';
import type { EntitySet } from '../../database/entity-set/entitySet';
import type { Viewpoint } from '../../viewer/viewpoint';

export type ViewRequest = { modelId: string } & (
  | { kind: 'element'; entityId: number }
  | { kind: 'entitySet'; entitySet: EntitySet; title: string }
  | { kind: 'storeyPlan'; storeyId: number }
  | { kind: 'viewpoint'; viewpoint: Viewpoint }
);

/** What another screen asked to see. The 3D screen applies it once the model has loaded. */
export const useViewRequestStore = create<{ request: ViewRequest | null }>(() => ({
  request: null,
}));
