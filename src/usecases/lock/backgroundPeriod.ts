import { Timestamp } from '../../types/dates';

/** A period in the background. Android stops timers there, so it is judged by timestamps. */
export interface BackgroundPeriod {
  startedAt: Timestamp;
  timeoutMs: number;
}

/** A negative elapsed time means that the clock was set back, so it counts as expired. */
export function hasTimedOut({ startedAt, timeoutMs }: BackgroundPeriod, now: Timestamp): boolean {
  const elapsedMs = now - startedAt;
  return elapsedMs < 0 || elapsedMs >= timeoutMs;
}
