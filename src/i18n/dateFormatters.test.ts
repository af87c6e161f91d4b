import { Settings } from 'luxon';
import {
  formatDate,
  formatDay,
  formatLongDay,
  formatMonth,
  formatRelativeDay,
  formatTime,
  formatTimeWithSeconds,
} from './dateFormatters';

/** 00:05:09 on Sunday 10 January in Japan, and still Saturday in UTC. */
const INSTANT = '2027-01-09T15:05:09.000Z';

beforeAll(() => {
  Settings.defaultZone = 'UTC+9';
});

test('times use the 24-hour clock in the local zone', () => {
  expect([formatTime(INSTANT), formatTimeWithSeconds(INSTANT)]).toEqual(['00:05', '00:05:09']);
});

test.each([
  [formatDay, 'Sun 10 Jan', '1月10日(日)'],
  [formatLongDay, 'Sunday 10 January', '1月10日(日)'],
  [formatDate, 'Sun 10 Jan 2027', '2027年1月10日(日)'],
  [formatMonth, 'January 2027', '2027年1月'],
])('%p gives %s and %s', (format, english, japanese) => {
  expect([format(INSTANT, 'en'), format(INSTANT, 'ja')]).toEqual([english, japanese]);
});

test.each([
  ['2027-01-10T23:59:00+09:00', 'Today'],
  ['2027-01-11T00:00:00+09:00', 'Yesterday'],
  ['2027-01-12T00:00:00+09:00', 'Sun 10 Jan'],
])('at %s, the relative day is %s', (now, expected) => {
  expect(formatRelativeDay(INSTANT, Date.parse(now), 'en')).toBe(expected);
});

test('formatting does not use Intl, which Hermes has only in part', () => {
  Settings.resetCaches();
  const intl = jest.replaceProperty(globalThis, 'Intl', undefined as never);
  const texts = [
    formatTime(INSTANT),
    formatLongDay(INSTANT, 'en'),
    formatMonth(INSTANT, 'ja'),
    formatRelativeDay(INSTANT, 0, 'en'),
  ];
  intl.restore();
  expect(texts).toEqual(['00:05', 'Sunday 10 January', '2027年1月', 'Sun 10 Jan']);
});
