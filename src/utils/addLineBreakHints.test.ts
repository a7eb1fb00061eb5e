import { expect, it } from 'vitest';
import { addLineBreakHints } from './addLineBreakHints';

it('a Revit name can wrap after each colon and underscore', () => {
  const segments = addLineBreakHints('Basic Wall:Courtyard_Concrete:434802').split('\u200B');
  expect(segments).toEqual(['Basic Wall:', 'Courtyard_', 'Concrete:', '434802']);
});

it('a name of short words is unchanged', () => {
  expect(addLineBreakHints('Entrance ramp 1:12 to Level_1')).toBe('Entrance ramp 1:12 to Level_1');
});
