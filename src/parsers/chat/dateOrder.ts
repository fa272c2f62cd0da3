import { AmbiguousDate, DATE_ORDERS, DateOrder } from '../../types/chat';
import { LocalDate } from '../../types/dates';
import { WrittenDate } from './writtenDate';

function listReadings(dates: WrittenDate[], order: DateOrder): LocalDate[] {
  return dates.flatMap(date => date[order] ?? []);
}

/**
 * A date such as 25/1/26 fits one order only. It is no proof when it goes back in time, because it
 * may have been pasted from a phone that uses the other order.
 */
function isOrderProven(dates: WrittenDate[], order: DateOrder): boolean {
  if (dates[0][order] === null) {
    return false;
  }
  let latestDate = '';
  for (const date of dates) {
    const reading = date[order];
    if (reading !== null && reading >= latestDate) {
      if (date.dmy === null || date.mdy === null) {
        return true;
      }
      latestDate = reading;
    }
  }
  return false;
}

/** Dates that do not fit `order` can pass for pasted ones only when the others run forward. */
function isOrderPossible(dates: WrittenDate[], order: DateOrder): boolean {
  const readings = listReadings(dates, order);
  return (
    readings.length === dates.length ||
    readings.every((reading, index) => index === 0 || reading >= readings[index - 1])
  );
}

/**
 * Returns the order of `dates`, which are distinct and in file order, or a date to ask the user
 * about when both orders fit.
 */
export function decideDateOrder(dates: WrittenDate[]): DateOrder | AmbiguousDate {
  for (const testOrder of [isOrderProven, isOrderPossible]) {
    const orders = DATE_ORDERS.filter(order => testOrder(dates, order));
    if (orders.length === 1) {
      return orders[0];
    }
  }
  for (const { text, dmy, mdy } of dates) {
    if (dmy !== null && mdy !== null && dmy !== mdy) {
      return { text, dmy, mdy };
    }
  }
  // No date has two readings, so there is nothing to ask.
  return listReadings(dates, 'dmy').length >= listReadings(dates, 'mdy').length ? 'dmy' : 'mdy';
}
