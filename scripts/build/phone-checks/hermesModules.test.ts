import { expect, it } from 'vitest';
import { checkHermesModules } from './hermesModules';

it.each([
  ['/src/utils/names.ts', 'names.toSorted()', 'toSorted'],
  ['/src/utils/names.ts', 'wallsById.values()\n  .map(getName)', 'iterator helpers'],
  ['/src/utils/names.ts', "new Intl.ListFormat('en')", 'Intl classes'],
  ['/node_modules/three/build/three.module.js', 'crypto.randomUUID()', 'crypto'],
  ['/node_modules/fflate/esm/browser.js', '', 'fflate'],
])('refuses %s with %j', (path, source, expectedName) => {
  expect(() => checkHermesModules([{ path, source }])).toThrow(expectedName);
});

it("refuses a bundle that holds the engine's schema tables", () => {
  const modules = [{ path: '/src/engine/schema/ifc4.ts', source: ' '.repeat(60_000) }];
  expect(() => checkHermesModules(modules)).toThrow('/src/engine/schema/ifc4.ts');
});

it.each([
  ['/src/utils/names.ts', "Object.values(walls).map(new Intl.NumberFormat('en').format)"],
  ['/node_modules/three/build/three.module.js', 'new FinalizationRegistry(removeEntry)'],
  ['/generated/engine.json', 'WebAssembly.instantiate(bytes)'],
])('accepts %s with %j', (path, source) => {
  expect(() => checkHermesModules([{ path, source }])).not.toThrow();
});
