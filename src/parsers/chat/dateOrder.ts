import { AmbiguousDate, DateOrder } from '../../types/chat';
import { WrittenDate } from './writtenDate';

/*
 * A date such as 25/1/26 fits one order only, but it may belong to a message that was pasted from
 * a phone with the other order. Real messages run forward in time and pasted ones go back, so the
 * date's position decides how much it proves.
 */
const PROOF_STRENGTHS = { none: 0, afterFirstMessage: 1, afterAllEarlierMessages: 2 };

function getProofStrength(dates: WrittenDate[], order: DateOrder): number {
  const firstDate = dates[0][order];
  if (firstDate === null) {
    return PROOF_STRENGTHS.none;
  }
  let strength = PROOF_STRENGTHS.none;
  let latestDate = firstDate;
  for (const date of dates) {
    const reading = date[order];
    if (reading === null || reading < firstDate) {
      continue;
    }
    if (date.dmy !== null && date.mdy !== null) {
      latestDate = reading > latestDate ? reading : latestDate;
    } else if (reading >= latestDate) {
      return PROOF_STRENGTHS.afterAllEarlierMessages;
    } else {
      strength = PROOF_STRENGTHS.afterFirstMessage;
    }
  }
  return strength;
}

/**
 * Returns the order of `dates`, which are in file order, or a date to ask the user about when
 * both orders fit.
 */
export function decideDateOrder(dates: WrittenDate[]): DateOrder | AmbiguousDate {
  const dayFirstStrength = getProofStrength(dates, 'dmy');
  const monthFirstStrength = getProofStrength(dates, 'mdy');
  if (dayFirstStrength !== monthFirstStrength) {
    return dayFirstStrength > monthFirstStrength ? 'dmy' : 'mdy';
  }
  for (const { text, dmy, mdy } of dates) {
    if (dmy !== null && mdy !== null && dmy !== mdy) {
      return { text, dmy, mdy };
    }
  }
  // No date has two readings, so there is nothing to ask.
  const countValidDates = (order: DateOrder): number => dates.filter(date => date[order]).length;
  return countValidDates('dmy') >= countValidDates('mdy') ? 'dmy' : 'mdy';
}
