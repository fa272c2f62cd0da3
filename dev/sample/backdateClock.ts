import { clamp } from 'date-fns';
import { LocalDate, LocalTime } from '../../src/types/dates';
import { AppDependencies } from '../../src/types/dependencies';
import { parseLocalDate } from '../../src/utils/dates';
import { DATES } from './sampleDates';

/** Sets the clock to `date` and `time`, limited to the period in which the sample was kept. */
export function backdateClock(
  dependencies: AppDependencies,
  date: LocalDate,
  time: LocalTime = '21:40',
): AppDependencies {
  const period = { start: parseLocalDate(DATES.separation), end: dependencies.clock.now() };
  const timestamp = clamp(parseLocalDate(date, time), period).getTime();
  return { ...dependencies, clock: { now: () => timestamp } };
}
