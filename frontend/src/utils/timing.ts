export interface Throttled {
  schedule(): void;
  cancel(): void;
}

/** Calls `callback` at once, then at most once per `intervalMs`, including after the last call. */
export function createThrottle(callback: () => void, intervalMs: number): Throttled {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPending = false;

  function schedule(): void {
    isPending = timer !== undefined;
    if (isPending) return;
    timer = setTimeout(() => {
      timer = undefined;
      if (isPending) schedule();
    }, intervalMs);
    callback();
  }

  return { schedule, cancel: () => clearTimeout(timer) };
}

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay with jitter, so that phones do not all retry together. */
export function getBackoffDelay(attemptIndex: number): number {
  return Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptIndex) * (0.5 + Math.random() / 2);
}
