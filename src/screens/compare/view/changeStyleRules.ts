import type { ModelPair, Side } from '../../../database/compare/comparison';
import { CHANGE_COLORS } from '../../../theme/changeColors';
import type { StyleRule } from '../../../viewer/model/elementStates';

/** An element that is both modified and reshaped takes the later colour. */
export const COLORED_KINDS = ['added', 'removed', 'modified', 'reshaped'] as const;

export type ColoredKind = (typeof COLORED_KINDS)[number];

interface ChangedIds {
  kind: ColoredKind;
  ids: Record<Side, number[]>;
}

export interface ChangeStyle {
  modelIds: ModelPair;
  /** Only the kinds that the legend has switched on. */
  changedIds: ChangedIds[];
  ghostsUnchanged: boolean;
}

/** One model, with its own changed elements in colour. */
export function createSideRules(style: ChangeStyle, side: Side): StyleRule[] {
  const modelId = style.modelIds[side];
  return [
    { modelId, visibility: style.ghostsUnchanged ? 'ghost' : 'solid' },
    ...style.changedIds.map(({ kind, ids }): StyleRule => ({
      modelId,
      ids: ids[side],
      visibility: 'solid',
      color: CHANGE_COLORS[kind],
    })),
  ];
}

/** Model B, and from model A only what was removed and a ghost of each former shape. */
export function createOverlayRules(style: ChangeStyle): StyleRule[] {
  const modelId = style.modelIds.A;
  const formerRules = style.changedIds
    .filter(({ kind }) => kind === 'removed' || kind === 'reshaped')
    .map(({ kind, ids }): StyleRule => ({
      modelId,
      ids: ids.A,
      visibility: kind === 'removed' ? 'solid' : 'ghost',
      color: CHANGE_COLORS[kind],
    }));
  return [{ modelId, visibility: 'hidden' }, ...formerRules, ...createSideRules(style, 'B')];
}
