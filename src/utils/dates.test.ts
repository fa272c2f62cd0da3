/** @jest-environment ./test/setup/timeZoneEnvironment.js */
import { createDateFormatter } from './dateFormatter';
import { getPeriodStart, parseLocalDate, toLocalDate, toLocalTime } from './dates';

const US_LOCALE = { languageTag: 'en-US', countryCode: 'US', uses24HourClock: false };

describe.each([
  ['Pacific/Pago_Pago', '-11:00'],
  ['Pacific/Kiritimati', '+14:00'],
])('in %s (UTC%s)', (timeZone, offset) => {
  beforeEach(() => globalThis.setTimeZone(timeZone));

  test.each(['00:10', '23:50'])('%s belongs to its local date', time => {
    expect(toLocalDate(Date.parse(`2026-12-31T${time}${offset}`))).toBe('2026-12-31');
  });

  test('a date survives the round trip through a picker', () => {
    expect(toLocalDate(parseLocalDate('2026-03-01'))).toBe('2026-03-01');
  });

  test('a date is shown as stored', () => {
    expect(createDateFormatter(US_LOCALE).formatDate('2026-03-01')).toBe('Mar 1, 2026');
  });
});

describe('at a daylight saving change', () => {
  test('a date whose midnight is skipped keeps its day', () => {
    globalThis.setTimeZone('America/Santiago');

    expect(toLocalDate(parseLocalDate('2026-09-06'))).toBe('2026-09-06');
  });

  test('a time in the skipped hour is shown as stored', () => {
    globalThis.setTimeZone('America/New_York');

    expect(createDateFormatter(US_LOCALE).formatTime('02:30')).toMatch(/^2:30\sAM$/);
  });

  test('an instant after the change has the new offset', () => {
    globalThis.setTimeZone('America/New_York');

    expect(toLocalTime(Date.parse('2026-03-08T07:30Z'))).toBe('03:30');
  });
});

test.each([
  ['day', '2026-03-14', 'Mar 14, 2026'],
  ['month', '2026-03-01', 'March 2026'],
  ['year', '2026-01-01', '2026'],
])('%s precision starts on %s and is shown as %s', (precision, expectedStart, expectedText) => {
  const start = getPeriodStart('2026-03-14', precision);

  expect([start, createDateFormatter(US_LOCALE).formatDate(start, precision)]).toEqual([
    expectedStart,
    expectedText,
  ]);
});

test("a time follows the phone's 24-hour setting", () => {
  expect(createDateFormatter({ ...US_LOCALE, uses24HourClock: true }).formatTime('17:40')).toBe(
    '17:40',
  );
});
