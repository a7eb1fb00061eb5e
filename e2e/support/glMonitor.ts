import type { BrowserContext, Page } from '@playwright/test';
import { readdirSync, readFileSync } from 'node:fs';

interface GlStatistics {
  frameCount: number;
  /** In the last frame. */
  drawCallCount: number;
}

type MonitoredWindow = Window & { glStatistics?: GlStatistics };

const NATIVE_SOURCE_DIRECTORY = 'node_modules/expo-gl/common';

/** The methods that the installed expo-gl declares in C++, less those that it leaves unimplemented. */
function listPhoneGlMethods(): string[] {
  const source = readdirSync(NATIVE_SOURCE_DIRECTORY)
    .filter((fileName) => /^EXWebGLMethods\w*\.(def|cpp)$/.test(fileName))
    .map((fileName) => readFileSync(`${NATIVE_SOURCE_DIRECTORY}/${fileName}`, 'utf8'))
    .join('\n');
  const listNames = (pattern: RegExp) => [...source.matchAll(pattern)].map(([, name]) => name);
  const unimplemented = listNames(/^UNIMPL_NATIVE_METHOD\((\w+)/gm);
  return listNames(/^NATIVE_(?:WEBGL2_)?METHOD\((\w+)/gm).filter(
    (name) => !unimplemented.includes(name),
  );
}

/** Runs in the page. */
function wrapGlContext(phoneMethods: string[]): void {
  const statistics = { frameCount: 0, drawCallCount: 0 };
  (window as MonitoredWindow).glStatistics = statistics;
  let pendingDrawCallCount = 0;

  const { prototype } = WebGL2RenderingContext;
  for (const [name, { value: method }] of Object.entries(
    Object.getOwnPropertyDescriptors(prototype),
  )) {
    if (typeof method !== 'function' || name === 'constructor') continue;
    const isOnPhones = phoneMethods.includes(name);
    const isDrawCall = /^draw(Arrays|Elements|RangeElements)/.test(name);
    if (isOnPhones && !isDrawCall) continue;
    Reflect.set(prototype, name, function (this: WebGL2RenderingContext, ...args: unknown[]) {
      if (!isOnPhones) console.error(`expo-gl does not implement gl.${name} on phones.`);
      if (isDrawCall) pendingDrawCallCount++;
      return Reflect.apply(method, this, args);
    });
  }

  // expo-gl assigns an empty `endFrameEXP` to each context on the web. This one counts instead.
  Object.defineProperty(prototype, 'endFrameEXP', {
    set() {},
    get() {
      return () => {
        statistics.frameCount++;
        statistics.drawCallCount = pendingDrawCallCount;
        pendingDrawCallCount = 0;
      };
    },
  });
}

/** Counts frames and draw calls, and logs an error for any GL call that would throw on a phone. */
export async function installGlMonitor(context: BrowserContext): Promise<void> {
  await context.addInitScript(wrapGlContext, listPhoneGlMethods());
}

export async function readGlStatistics(page: Page): Promise<GlStatistics> {
  const statistics = await page.evaluate(() => (window as MonitoredWindow).glStatistics);
  if (!statistics) throw new Error('installGlMonitor was not called for this context.');
  return statistics;
}
