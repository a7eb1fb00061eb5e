import { describe, expect, it } from 'vitest';
import { getLength, listEdges } from '../../engine/writer/planGeometry';
import { buildSketchDraft } from './sketchDraft';
import { sketchSchema, type SketchValues } from './sketchSchema';

const ROOM: SketchValues = {
  roomName: 'Kitchen',
  shape: 'rectangular',
  wallLengths: ['4', '3'],
  height: '2,5',
  wallThickness: '0.15',
  openings: [],
};
const L_SHAPED_ROOM: SketchValues = {
  ...ROOM,
  shape: 'lShaped',
  wallLengths: ['6', '3', '2', '1'],
};
const DOOR = {
  kind: 'door',
  wallIndex: 0,
  offset: '1',
  width: '0.9',
  height: '2.1',
  sillHeight: '0',
} as const;

function listOpeningErrors(openings: SketchValues['openings'], room = ROOM) {
  return buildSketchDraft({ ...room, openings }).openingErrors;
}

function listFormErrors(values: SketchValues) {
  return sketchSchema.safeParse(values).error?.issues.map((issue) => issue.message);
}

describe('a sketched room', () => {
  it('derives the last two walls of an L from the first four', () => {
    const { plan } = buildSketchDraft(L_SHAPED_ROOM);
    expect(listEdges(plan.corners).map(getLength)).toEqual([6, 3, 2, 1, 4, 4]);
  });

  it('is not to scale while a wall has no length', () => {
    expect(buildSketchDraft({ ...ROOM, wallLengths: ['4', ''] }).hasAllWallLengths).toBe(false);
  });

  it('asks for the unit when millimetres are typed without it', () => {
    expect(listFormErrors({ ...ROOM, wallLengths: ['3450', '3'] })).toEqual([
      'That is over 100 m. Add the unit, such as mm or cm.',
    ]);
  });

  it('rejects an L whose notch is as wide as the room', () => {
    expect(listFormErrors({ ...L_SHAPED_ROOM, wallLengths: ['4', '3', '4', '1'] })).toEqual([
      expect.stringContaining('Wall 3 must be shorter than Wall 1'),
    ]);
  });
});

describe('an opening in a sketch', () => {
  it('may end exactly at the corner', () => {
    expect(listOpeningErrors([{ ...DOOR, offset: '3.1' }])).toEqual([null]);
  });

  it('reports how far it runs past the end of its wall', () => {
    expect(listOpeningErrors([{ ...DOOR, offset: '3.5' }])).toEqual([
      'It runs 0.4 m too far. Openings in Wall 1 must end within 4 m of the left corner.',
    ]);
  });

  it('reports how far it rises above the ceiling', () => {
    expect(listOpeningErrors([{ ...DOOR, height: '2.7' }])).toEqual([
      'Its top is 0.2 m above the ceiling.',
    ]);
  });

  it('names the opening that it overlaps', () => {
    expect(listOpeningErrors([DOOR, { ...DOOR, offset: '1.5' }])).toEqual([
      null,
      'It overlaps Door 1.',
    ]);
  });

  it('may be a window directly above a door', () => {
    const fanlight = { ...DOOR, kind: 'window', sillHeight: '2.1', height: '0.3' } as const;
    expect(listOpeningErrors([DOOR, fanlight])).toEqual([null, null]);
  });

  it('stays clear of the adjacent wall at the inner corner of an L', () => {
    expect(listOpeningErrors([{ ...DOOR, wallIndex: 3, offset: '0.05' }], L_SHAPED_ROOM)).toEqual([
      'It starts 0.1 m too close to the left corner.',
    ]);
  });

  it('reports a wall that the chosen shape does not have', () => {
    expect(listOpeningErrors([{ ...DOOR, wallIndex: 5 }])).toEqual([
      'This shape has no Wall 6. Choose another wall.',
    ]);
  });
});
