import { Color, DataTexture } from 'three';

/** Changes how some elements of one model are drawn. Of several rules, the later one wins. */
export interface StyleRule {
  modelId: string;
  /** Entity ids. Without them, the rule applies to the whole model. */
  ids?: readonly number[];
  visibility?: 'solid' | 'ghost' | 'hidden';
  /** A CSS colour that replaces the element's own. */
  color?: string;
  isSelected?: true;
}

/** The bits of a texel's alpha. A hidden element is neither solid nor a ghost. */
export const StateFlag = { solid: 1, ghost: 2, selected: 4, colored: 8 } as const;

export const STATE_TEXTURE_WIDTH = 1024;

const VISIBILITY_FLAGS = { solid: StateFlag.solid, ghost: StateFlag.ghost, hidden: 0 };
const VISIBILITY_MASK = StateFlag.solid | StateFlag.ghost;
const TEXEL_BYTES = 4;
const FLAGS_OFFSET = 3;

/** Each element's colour and flags as one texel, so that a change of style rebuilds no geometry. */
export class ElementStates {
  private texels = new Uint8Array(STATE_TEXTURE_WIDTH * TEXEL_BYTES);
  texture = new DataTexture(this.texels, STATE_TEXTURE_WIDTH, 1);

  applyRules(
    rules: readonly StyleRule[],
    shapeIndexById: ReadonlyMap<number, number>,
    shapeCount: number,
  ): void {
    this.ensureCapacity(shapeCount);
    for (let shapeIndex = 0; shapeIndex < shapeCount; shapeIndex++) {
      this.texels[shapeIndex * TEXEL_BYTES + FLAGS_OFFSET] = StateFlag.solid;
    }
    for (const rule of rules) {
      const writeTexel = this.createTexelWriter(rule);
      if (!rule.ids) shapeIndexById.forEach(writeTexel);
      rule.ids?.forEach((id) => {
        const shapeIndex = shapeIndexById.get(id);
        if (shapeIndex !== undefined) writeTexel(shapeIndex);
      });
    }
    this.texture.needsUpdate = true;
  }

  getFlags(shapeIndex: number): number {
    return this.texels[shapeIndex * TEXEL_BYTES + FLAGS_OFFSET];
  }

  isVisible(shapeIndex: number): boolean {
    return (this.getFlags(shapeIndex) & VISIBILITY_MASK) !== 0;
  }

  private createTexelWriter({
    visibility,
    color,
    isSelected,
  }: StyleRule): (shapeIndex: number) => void {
    const { texels } = this;
    const rgb = color ? new Color(color).getHex() : null;
    const clearedFlags =
      (visibility ? VISIBILITY_MASK : 0) | (visibility === 'hidden' ? StateFlag.selected : 0);
    const addedFlags =
      (visibility ? VISIBILITY_FLAGS[visibility] : 0) |
      (color ? StateFlag.colored : 0) |
      (isSelected ? StateFlag.selected : 0);

    return (shapeIndex) => {
      const offset = shapeIndex * TEXEL_BYTES;
      texels[offset + FLAGS_OFFSET] = (texels[offset + FLAGS_OFFSET] & ~clearedFlags) | addedFlags;
      if (rgb === null) return;
      texels[offset] = rgb >> 16;
      texels[offset + 1] = rgb >> 8;
      texels[offset + 2] = rgb;
    };
  }

  private ensureCapacity(shapeCount: number): void {
    if (shapeCount * TEXEL_BYTES <= this.texels.length) return;
    const height = Math.ceil(shapeCount / STATE_TEXTURE_WIDTH);
    this.texture.dispose();
    this.texels = new Uint8Array(STATE_TEXTURE_WIDTH * height * TEXEL_BYTES);
    this.texture = new DataTexture(this.texels, STATE_TEXTURE_WIDTH, height);
  }
}
