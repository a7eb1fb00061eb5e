import { VIEWER_TEXT } from '../../../constants/text/viewerText';
import type { Grouping, ShapeGroup } from '../../../database/viewer/shapeGroupDao';
import { getCategoryColor, NO_VALUE_COLOR, SCALE_COLORS } from '../../../theme/sceneColors';
import { getPluralClassLabel } from '../../../utils/classLabels';
import { formatPropertyValue } from '../../../utils/formatMeasure';
import type { ModelElements } from '../../../viewer/modelScene';

/** A row of a Layers list or of the legend. Its members can be in several models. */
export interface ElementGroup {
  key: string;
  label: string;
  color: string;
  count: number;
  members: ModelElements[];
}

interface ValueGroup extends Pick<ElementGroup, 'key' | 'label' | 'members'> {
  magnitude: number | null;
}

const NO_VALUE_KEY = '';

function countMembers({ members }: Pick<ElementGroup, 'members'>): number {
  return members.reduce((count, { ids }) => count + ids.length, 0);
}

/** Values that read the same are one group, across models and past an exporter's rounding. */
function mergeByLabel(
  groups: readonly ShapeGroup[],
  kind: Grouping['kind'],
  isMetric: boolean,
): ValueGroup[] {
  const merged = new Map<string, ValueGroup>();
  for (const { modelId, ids, magnitude, ...property } of groups) {
    const key = formatPropertyValue({ ...property, siValue: magnitude }, isMetric);
    const label = kind === 'type' ? getPluralClassLabel(key) : key;
    const group = merged.get(key) ?? { key, label, magnitude, members: [] };
    group.members.push({ modelId, ids });
    merged.set(key, group);
  }
  return [...merged.values()];
}

/** Splits ascending numbers into ranges that each hold about as many distinct values. */
function listRanges(groups: readonly ShapeGroup[], isMetric: boolean): ValueGroup[] {
  const values = mergeByLabel(groups, 'property', isMetric);
  const rangeCount = Math.min(values.length, SCALE_COLORS.length);
  return Array.from({ length: rangeCount }, (_, rangeIndex) => {
    const [start, end] = [rangeIndex, rangeIndex + 1].map((index) =>
      Math.floor((index * values.length) / rangeCount),
    );
    const [first, last] = [values[start], values[end - 1]];
    return {
      ...first,
      label: first === last ? first.label : VIEWER_TEXT.groups.formatRange(first.label, last.label),
      members: values.slice(start, end).flatMap(({ members }) => members),
    };
  });
}

function getScaleColor(index: number, count: number): string {
  return SCALE_COLORS[Math.round((index * (SCALE_COLORS.length - 1)) / Math.max(count - 1, 1))];
}

function compareElevations(a: ValueGroup, b: ValueGroup): number {
  return (b.magnitude ?? 0) - (a.magnitude ?? 0);
}

/** The key breaks a tie, so that a value's colour does not depend on the order of the rows. */
function compareCounts(a: ValueGroup, b: ValueGroup): number {
  return countMembers(b) - countMembers(a) || (a.key < b.key ? -1 : 1);
}

/** Storeys run from the top down, numbers upwards, and anything else by its count of elements. */
export function buildElementGroups(
  groups: readonly ShapeGroup[],
  kind: Grouping['kind'],
  isMetric: boolean,
): ElementGroup[] {
  const valued = groups.filter(({ value }) => value !== null);
  const isNumeric = valued.every(({ value }) => typeof value === 'number');
  const sorted = isNumeric
    ? listRanges(
        valued.sort((a, b) => (a.magnitude ?? 0) - (b.magnitude ?? 0)),
        isMetric,
      )
    : mergeByLabel(valued, kind, isMetric).sort(
        kind === 'storey' ? compareElevations : compareCounts,
      );

  const colored = sorted.map(({ key, label, members }, index) => {
    const color = isNumeric ? getScaleColor(index, sorted.length) : getCategoryColor(index);
    return { key, label, members, color };
  });
  const rest = {
    key: NO_VALUE_KEY,
    label: VIEWER_TEXT.groups.noValue[kind],
    members: groups.filter(({ value }) => value === null),
    color: NO_VALUE_COLOR,
  };
  return [...colored, rest]
    .map((group) => ({ ...group, count: countMembers(group) }))
    .filter(({ count }) => count > 0);
}
