import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { ColorName } from './colors';

export type Tone = 'info' | 'pass' | 'warn' | 'fail';

interface ToneStyle {
  fill: ColorName;
  onFill: ColorName;
  tint: ColorName;
  onTint: ColorName;
  icon: MaterialDesignIconsIconName;
}

/** Each state has an icon as well as its colours, so that colour alone never tells it. */
export const TONES: Record<Tone, ToneStyle> = {
  info: {
    fill: 'primaryFill',
    onFill: 'onFill',
    tint: 'selected',
    onTint: 'primary',
    icon: 'information-outline',
  },
  pass: {
    fill: 'pass',
    onFill: 'onFill',
    tint: 'passTint',
    onTint: 'passText',
    icon: 'check-circle-outline',
  },
  warn: {
    fill: 'warn',
    onFill: 'onWarn',
    tint: 'warnTint',
    onTint: 'warnText',
    icon: 'alert-outline',
  },
  fail: {
    fill: 'fail',
    onFill: 'onFill',
    tint: 'failTint',
    onTint: 'errorText',
    icon: 'alert-circle-outline',
  },
};

/** The tones of a solid badge or tile. */
export type FillTone = Tone | 'accent';

export const FILL_TONES: Record<FillTone, Pick<ToneStyle, 'fill' | 'onFill'>> = {
  ...TONES,
  accent: { fill: 'accent', onFill: 'onFill' },
};
