import { Clock } from '../../src/types/services/system';

export interface FakeClock extends Clock {
  /** `localDateTime` is `YYYY-MM-DDTHH:mm` in the process's time zone. */
  setTime(localDateTime: string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let timestamp = new Date('2027-01-09T10:00').getTime();
  return {
    now: () => timestamp,
    setTime(localDateTime) {
      timestamp = new Date(localDateTime).getTime();
    },
    advanceTime(durationMs) {
      timestamp += durationMs;
    },
  };
}
