/** ECMAScript allows a registry never to call its cleanup callback. */
class InertFinalizationRegistry {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
}

/**
 * three's WebGLRenderer constructs a FinalizationRegistry, which Hermes lacks. It only tracks
 * objects that are collected without `dispose`, and the viewer disposes of all of its own.
 */
export function installHermesPolyfills(): void {
  globalThis.FinalizationRegistry ??= InertFinalizationRegistry;
}
