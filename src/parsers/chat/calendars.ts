import { LocalDate } from '../../types/dates';

const BUDDHIST_YEAR_OFFSET = 543;
// WhatsApp was released in 2009, which is 2552 in Thailand and began in 1387 in Iran.
const FIRST_SHORT_BUDDHIST_YEAR = 52;
const FIRST_PERSIAN_YEAR = 1387;
// Later years would overlap the lunar Hijri calendar, which arithmetic cannot convert exactly.
const LAST_PERSIAN_YEAR = 1429;

function formatUtcDate(year: number, month: number, day: number): LocalDate {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

function convertGregorianDate(year: number, month: number, day: number): LocalDate | null {
  const monthLength = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return year >= 1970 && year < 2100 && day <= monthLength ? formatUtcDate(year, month, day) : null;
}

/** Eight of every 33 Persian years are leap years. */
function countDaysBeforePersianYear(year: number): number {
  return 365 * year + Math.floor((8 * year + 21) / 33);
}

function convertPersianDate(year: number, month: number, day: number): LocalDate | null {
  const daysBeforeMonth = (month - 1) * 30 + Math.min(month - 1, 6);
  const dayNumber = countDaysBeforePersianYear(year) + daysBeforeMonth + day - 1;
  if (day > (month <= 6 ? 31 : 30) || dayNumber >= countDaysBeforePersianYear(year + 1)) {
    return null;
  }
  // The Persian year 1400 began on 21 March 2021.
  return formatUtcDate(2021, 3, 21 + dayNumber - countDaysBeforePersianYear(1400));
}

/** Returns null for a date that does not exist. The range of `year` identifies its calendar. */
export function convertCalendarDate(year: number, month: number, day: number): LocalDate | null {
  if (month < 1 || month > 12 || day < 1) {
    return null;
  }
  if (year < 100) {
    return convertCalendarDate(year + (year < FIRST_SHORT_BUDDHIST_YEAR ? 2000 : 2500), month, day);
  }
  if (year >= FIRST_PERSIAN_YEAR && year <= LAST_PERSIAN_YEAR) {
    return convertPersianDate(year, month, day);
  }
  return convertGregorianDate(year >= 2500 ? year - BUDDHIST_YEAR_OFFSET : year, month, day);
}
