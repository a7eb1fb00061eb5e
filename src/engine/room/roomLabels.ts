import type { OpeningKind } from '../writer/wallLayout';

const OPENING_LABELS: Record<OpeningKind, string> = { door: 'Door', window: 'Window' };

/** The sketch form and the written model use the same names. */
export function getWallName(wallIndex: number): string {
  return `Wall ${wallIndex + 1}`;
}

/** Doors and windows are numbered separately. */
export function getOpeningName(
  openings: readonly { kind: OpeningKind }[],
  openingIndex: number,
): string {
  const { kind } = openings[openingIndex];
  const ordinal = openings.slice(0, openingIndex + 1).filter((other) => other.kind === kind).length;
  return `${OPENING_LABELS[kind]} ${ordinal}`;
}
