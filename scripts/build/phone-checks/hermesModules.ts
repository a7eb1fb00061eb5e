import assert from 'node:assert/strict';

export interface BundledModule {
  /** From the project's root, with a leading slash. */
  path: string;
  source: string;
}

/** What Hermes 250829098 lacks, and neither React Native nor Expo installs. */
const MISSING_BUILT_INS: Record<string, RegExp> = {
  toSorted: /\.toSorted\(/,
  groupBy: /\b(Object|Map)\.groupBy\(/,
  getOrInsert: /\.getOrInsert(Computed)?\(/,
  'Array.fromAsync': /\bArray\.fromAsync\(/,
  'RegExp.escape': /\bRegExp\.escape\(/,
  'the v flag': /\bnew RegExp\(.*, ['"]\w*v\w*['"]\)/,
  'iterator helpers':
    /\bIterator\.from\(|\.(keys\(|values\(|entries\(|matchAll\(\w+)\)\s*\.(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)\(/,
  'Uint8Array codecs': /\.(toBase64|fromBase64|toHex|fromHex)\(/,
  throwIfAborted: /\.throwIfAborted\(/,
  'Intl classes': /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)[A-Z]\w+\(/,
  formatToParts: /\.formatToParts\(/,
  crypto: /\bcrypto\.(getRandomValues|randomUUID|subtle)/,
  threads: /\bnew (Worker|SharedArrayBuffer)\(|\bAtomics\.\w+\(/,
  WebAssembly: /\bWebAssembly\.\w/,
  CompressionStream: /\bnew (C|Dec)ompressionStream\(/,
  FinalizationRegistry: /\bnew FinalizationRegistry\b/,
  Float16Array: /\bnew Float16Array\(/,
};

/** Each is behind a feature test, but for three's FinalizationRegistry: see hermesPolyfills.ts. */
const ALLOWED_USES: Partial<Record<string, string[]>> = {
  'react-hook-form': ['crypto'],
  'react-native-mmkv': ['FinalizationRegistry'],
  three: ['FinalizationRegistry', 'Float16Array'],
};

/** The engine's small pure helpers fit. Its reader, geometry and schema tables each exceed it. */
const MAX_ENGINE_SOURCE_LENGTH = 50_000;

const ENGINE_PACKAGES = [
  'clipper2-ts',
  'earcut',
  'fflate',
  'hucre',
  'manifold-3d',
  'papaparse',
  'xspattern',
];

function getPackageName({ path }: BundledModule): string {
  return /.*\/node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? '';
}

function listMissingBuiltInUses(bundledModule: BundledModule): string[] {
  const allowedNames = ALLOWED_USES[getPackageName(bundledModule)] ?? [];
  return Object.entries(MISSING_BUILT_INS)
    .filter(([name, pattern]) => !allowedNames.includes(name) && pattern.test(bundledModule.source))
    .map(([name]) => `${bundledModule.path} uses ${name}, which Hermes lacks.`);
}

/** Checks the app's and the libraries' code in one phone bundle. */
export function checkHermesModules(modules: BundledModule[]): void {
  // generated/ holds scripts as text, which only the web view runs.
  const hermesModules = modules.filter(({ path }) => !path.startsWith('/generated/'));
  const missingUses = hermesModules.flatMap(listMissingBuiltInUses);
  assert.deepEqual(missingUses, [], missingUses.join('\n'));

  const packageNames = new Set(modules.map(getPackageName));
  const enginePackages = ENGINE_PACKAGES.filter((name) => packageNames.has(name));
  assert.deepEqual(enginePackages, [], `Only the engine's worker may import ${enginePackages}.`);

  const engineModules = modules.filter(({ path }) => path.startsWith('/src/engine/'));
  const sourceLength = engineModules.reduce((sum, { source }) => sum + source.length, 0);
  const enginePaths = engineModules.map(({ path }) => path).join('\n');
  assert(
    sourceLength <= MAX_ENGINE_SOURCE_LENGTH,
    `The engine's source in the bundle is ${sourceLength} characters long, above ${MAX_ENGINE_SOURCE_LENGTH}:\n${enginePaths}`,
  );
}
