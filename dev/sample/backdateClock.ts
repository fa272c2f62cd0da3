import { LocalDate, LocalTime } from '../../src/types/dates';
import { AppDependencies } from '../../src/types/dependencies';
import { parseLocalDate } from '../../src/utils/dates';

/** Returns dependencies whose clock reads `date` and `time`, but never a future time. */
export function backdateClock(
  dependencies: AppDependencies,
  date: LocalDate,
  time: LocalTime = '21:40',
): AppDependencies {
  const timestamp = Math.min(parseLocalDate(date, time).getTime(), dependencies.clock.now());
  return { ...dependencies, clock: { now: () => timestamp } };
}
