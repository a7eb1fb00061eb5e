import type { Locator, Page } from '@playwright/test';
import type { PagePoint } from './viewer';

/** One finger, or the mouse's left button. */
export interface Pointer {
  press(point: PagePoint): Promise<unknown>;
  move(point: PagePoint): Promise<unknown>;
  release(): Promise<unknown>;
  tap(point: PagePoint): Promise<unknown>;
  activate(control: Locator): Promise<unknown>;
}

const DRAG_STEP_COUNT = 6;
/** A finger that lifts while moving starts a fling, and Chromium spends the next tap on ending it. */
const FLING_TIMEOUT_MS = 150;

function listSteps(start: PagePoint, end: PagePoint): PagePoint[] {
  return Array.from({ length: DRAG_STEP_COUNT }, (_, index) => {
    const share = (index + 1) / DRAG_STEP_COUNT;
    return { x: start.x + (end.x - start.x) * share, y: start.y + (end.y - start.y) * share };
  });
}

/** Playwright's touchscreen only taps, so drags go through the DevTools protocol. */
async function createTouchDispatcher(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (type: 'touchStart' | 'touchMove' | 'touchEnd', points: PagePoint[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
}

export async function createTouchPointer(page: Page): Promise<Pointer> {
  const dispatchTouch = await createTouchDispatcher(page);
  return {
    press: (point) => dispatchTouch('touchStart', [point]),
    move: (point) => dispatchTouch('touchMove', [point]),
    release: () => page.waitForTimeout(FLING_TIMEOUT_MS).then(() => dispatchTouch('touchEnd', [])),
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    activate: (control) => control.tap(),
  };
}

export function createMousePointer({ mouse }: Page, button: 'left' | 'right' = 'left'): Pointer {
  return {
    press: ({ x, y }) => mouse.move(x, y).then(() => mouse.down({ button })),
    move: ({ x, y }) => mouse.move(x, y),
    release: () => mouse.up({ button }),
    tap: ({ x, y }) => mouse.click(x, y),
    activate: (control) => control.click(),
  };
}

export async function dragPointer(
  pointer: Pointer,
  start: PagePoint,
  end: PagePoint,
): Promise<void> {
  await pointer.press(start);
  for (const point of listSteps(start, end)) await pointer.move(point);
  await pointer.release();
}

export async function dragFingers(
  page: Page,
  starts: PagePoint[],
  ends: PagePoint[],
): Promise<void> {
  const dispatchTouch = await createTouchDispatcher(page);
  const paths = starts.map((start, index) => listSteps(start, ends[index]));
  await dispatchTouch('touchStart', starts);
  for (let step = 0; step < DRAG_STEP_COUNT; step++) {
    await dispatchTouch(
      'touchMove',
      paths.map((path) => path[step]),
    );
  }
  await dispatchTouch('touchEnd', []);
}

export function offsetPoint(point: PagePoint, x: number, y: number): PagePoint {
  return { x: point.x + x, y: point.y + y };
}

export async function getCenter(locator: Locator): Promise<PagePoint> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element is not visible.');
  return offsetPoint(box, box.width / 2, box.height / 2);
}
