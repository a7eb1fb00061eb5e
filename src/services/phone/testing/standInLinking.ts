const listeners = new Set<(event: { url: string }) => void>();
let launchUrl: string | null = null;

/** Delivers `url` to the running app, or keeps it for the next launch. */
export function openUrlInApp(url: string) {
  if (listeners.size === 0) launchUrl = url;
  listeners.forEach((listener) => listener({ url }));
}

export async function getInitialURL() {
  const url = launchUrl;
  launchUrl = null;
  return url;
}

export function addEventListener(_type: 'url', listener: (event: { url: string }) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
