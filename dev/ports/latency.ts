/** Uses no timer for a `latencyMs` of 0, so tests with fake timers need not advance them. */
export async function waitForLatency(latencyMs: number): Promise<void> {
  if (latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, latencyMs));
}
