import { addDays, startOfISOWeek, subWeeks } from 'date-fns';
import { LocalDate } from '../../src/types/dates';
import { toLocalDate } from '../../src/utils/dates';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;

/** Counts whole weeks from the current one, so that a school day never falls on a weekend. */
export function getSampleDate(weeksAgo: number, weekday: (typeof WEEKDAYS)[number]): LocalDate {
  const monday = startOfISOWeek(subWeeks(Date.now(), weeksAgo));
  return toLocalDate(addDays(monday, WEEKDAYS.indexOf(weekday)));
}

/** The dates that events share with their evidence, recordings and log entries. */
export const DATES = {
  mortgageStatement: getSampleDate(38, 'Mon'),
  separation: getSampleDate(44, 'Sun'),
  scheduleAgreed: getSampleDate(41, 'Tue'),
  roofLeak: getSampleDate(30, 'Thu'),
  roofRepair: getSampleDate(28, 'Wed'),
  savingsTransfer: getSampleDate(24, 'Thu'),
  bankCall: getSampleDate(23, 'Mon'),
  firstMissedPickup: getSampleDate(19, 'Fri'),
  dentist: getSampleDate(16, 'Tue'),
  mediation: getSampleDate(13, 'Wed'),
  teacherMeeting: getSampleDate(11, 'Thu'),
  garageVisit: getSampleDate(9, 'Sat'),
  secondMissedPickup: getSampleDate(5, 'Fri'),
  hearingNotice: getSampleDate(4, 'Tue'),
  valuation: getSampleDate(3, 'Sat'),
  schoolBreakEmail: getSampleDate(2, 'Wed'),
  hearing: getSampleDate(-5, 'Tue'),
};
