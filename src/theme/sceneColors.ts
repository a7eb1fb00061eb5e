import type { SceneColors } from '../viewer/render/frame';

/** The selection is the app's blue, lightened so that it still reads as such in shade. */
export const LIGHT_SCENE_COLORS: SceneColors = {
  background: '#EDF3FA',
  selection: '#2B83DB',
  cap: '#39434F',
  ghost: '#64788F',
};

export const DARK_SCENE_COLORS: SceneColors = {
  background: '#0F1720',
  selection: '#3D96EE',
  cap: '#46566A',
  ghost: '#9DB6D1',
};

/** For elements that have no value in a legend. */
export const NO_VALUE_COLOR = '#C9CED4';

/** None is close to the selection's blue. */
const CATEGORY_COLORS = [
  '#F2B134',
  '#3FB8AF',
  '#E4674B',
  '#8E7CC3',
  '#7FB34D',
  '#EE8FB5',
  '#A9DDF0',
  '#A9744F',
  '#D9DE6B',
  '#B0447A',
  '#2E7D6B',
  '#F7CBA5',
];

const GOLDEN_ANGLE_DEGREES = 137.5;

export function getCategoryColor(index: number): string {
  const hue = Math.round(index * GOLDEN_ANGLE_DEGREES) % 360;
  return CATEGORY_COLORS[index] ?? `hsl(${hue}, 48%, ${48 + (index % 3) * 13}%)`;
}

/** From low to high values, in steps of falling lightness. */
export const SCALE_COLORS = [
  '#FCEB8C',
  '#FBC765',
  '#F59C52',
  '#E8704F',
  '#CB4A61',
  '#9C3575',
  '#642B7B',
];
