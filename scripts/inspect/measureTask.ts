export interface Measurement {
  ms: number;
  /** The peak resident set of the whole process. */
  peakMb: number;
}

export async function measureTask(runTask: () => Promise<unknown>): Promise<Measurement> {
  const startTime = performance.now();
  await runTask();
  const ms = Math.round((performance.now() - startTime) * 10) / 10;
  return { ms, peakMb: Math.round(process.resourceUsage().maxRSS / 1024) };
}
