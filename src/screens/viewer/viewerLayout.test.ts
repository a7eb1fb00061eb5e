import { expect, test } from 'vitest';
import { getPortraitPanelHeight } from './viewerLayout';

const WINDOW_HEIGHT = 1024;

test("a tablet's side panel keeps its height when the keyboard shortens the view", () => {
  expect(getPortraitPanelHeight({ width: 680, height: 620 }, WINDOW_HEIGHT)).toBe(
    getPortraitPanelHeight({ width: 680, height: 940 }, WINDOW_HEIGHT),
  );
});

test("a tablet's side panel is never taller than the view", () => {
  expect(getPortraitPanelHeight({ width: 680, height: 300 }, WINDOW_HEIGHT)).toBe(300);
});
