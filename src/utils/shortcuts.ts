export type Shortcut = 'back' | 'open' | 'search' | 'settings' | `tab${number}`;

interface KeyPress {
  key: string;
  /** Ctrl, or Command on a Mac. */
  hasCommandKey: boolean;
  isTyping: boolean;
}

const COMMAND_SHORTCUTS = new Map<string, Shortcut>([
  ['o', 'open'],
  ['f', 'search'],
  [',', 'settings'],
]);

export function findShortcut({ key, hasCommandKey, isTyping }: KeyPress): Shortcut | null {
  if (hasCommandKey) return COMMAND_SHORTCUTS.get(key.toLowerCase()) ?? null;
  if (isTyping) return null;
  if (key === 'Escape') return 'back';
  if (key === '/') return 'search';
  return /^[1-9]$/.test(key) ? `tab${Number(key)}` : null;
}

interface Registration {
  shortcut: Shortcut;
  handler: () => void;
  /** A fallback runs only when no other handler is registered for its shortcut. */
  isFallback: boolean;
}

let registrations: Registration[] = [];

/** Returns a function that removes the registration. */
export function registerShortcut(registration: Registration): () => void {
  registrations = registration.isFallback
    ? [...registrations, registration]
    : [registration, ...registrations];
  return () => {
    registrations = registrations.filter((other) => other !== registration);
  };
}

/** Runs the latest handler of `shortcut`, and returns whether there was one. */
export function runShortcut(shortcut: Shortcut): boolean {
  const registration = registrations.find((candidate) => candidate.shortcut === shortcut);
  registration?.handler();
  return registration !== undefined;
}
