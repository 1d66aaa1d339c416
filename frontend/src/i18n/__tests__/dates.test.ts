import { getCalendars, getLocales } from 'expo-localization';
import moment from 'moment';

import {
  DATE_FORMAT,
  formatDate,
  formatDateTime,
  formatFieldDate,
  formatMonth,
  formatPastDay,
  formatTime,
  formatWeekdayDate,
} from '../../utils/dates';
import { applyLanguage, getDeviceLanguage, LANGUAGE_CODES } from '..';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => []),
  getCalendars: jest.fn(() => [{}]),
}));

const afternoon = moment().month(2).date(14).hour(15).minute(30).toDate();

afterEach(() => {
  jest.restoreAllMocks();
  getLocales.mockReturnValue([]);
  getCalendars.mockReturnValue([{}]);
});

it.each([
  ['en', 'Mar 14'],
  ['es', '14 de mar.'],
  ['fr', '14 mars'],
  ['de', '14. März'],
  ['pt', '14 de mar'],
  ['it', '14 mar'],
  ['nl', '14 mrt.'],
  ['ja', '3月14日'],
  ['zh-hans', '3月14日'],
  ['ar', '14 مارس'],
])('in %s, writes a date of this year as %s', (language, expected) => {
  applyLanguage(language);
  expect(formatDate(afternoon)).toBe(expected);
});

it.each(LANGUAGE_CODES)('in %s, writes dates for the API in ASCII', (language) => {
  applyLanguage(language);
  expect(moment('2027-03-14').format(DATE_FORMAT)).toBe('2027-03-14');
});

it('puts the year before the month in Chinese', () => {
  applyLanguage('zh-hans');
  expect(formatMonth('2027-03-14')).toBe('2027年3月');
});

it('puts the day first in the English of a British device', () => {
  getLocales.mockReturnValue([{ languageCode: 'en', regionCode: 'GB' }]);
  applyLanguage('en');
  expect(formatDate(afternoon)).toBe('14 Mar');
});

it("uses the device's 24-hour clock", () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  applyLanguage('en');
  expect(formatTime(afternoon)).toBe('15:30');
});

it("starts the week on the device's first weekday", () => {
  getCalendars.mockReturnValue([{ firstWeekday: 7 }]);
  applyLanguage('en');
  expect(moment().startOf('week').format('dddd')).toBe('Saturday');
});

it("defaults to the first of the device's languages that the app has", () => {
  getLocales.mockReturnValue(['ko', 'zh', 'en'].map((languageCode) => ({ languageCode })));
  expect(getDeviceLanguage()).toBe('zh-hans');
});

it.each([
  ['en', 'Mar 14, 2027'],
  ['es', '14/03/2027'],
  ['pt', '14/03/2027'],
  ['ja', '2027/03/14'],
])('in %s, writes the date of a field as %s', (language, expected) => {
  applyLanguage(language);
  expect(formatFieldDate('2027-03-14')).toBe(expected);
});

it('joins a day and a time with the Arabic comma', () => {
  applyLanguage('ar');
  expect(formatDateTime(moment().hour(15).minute(30))).toBe('اليوم، 15:30');
});

it.each([
  ['en', 'Fri, Jan 15, 2027'],
  ['fr', 'ven. 15 janv. 2027'],
  ['ja', '2027年1月15日（金）'],
])('orders the weekday and the date as %s does', (language, expectedText) => {
  applyLanguage(language);
  expect(formatWeekdayDate('2027-01-15', 'short')).toBe(expectedText);
});

it.each([
  ['2031-05-10', 'Today'],
  ['2031-05-09', 'Yesterday'],
  ['2031-05-08', 'Thursday'],
  ['2031-05-04', 'Sunday'],
  ['2031-05-03', 'May 3'],
])('on May 10, writes the past day %s as %s', (date, expected) => {
  applyLanguage('en');
  jest.spyOn(Date, 'now').mockReturnValue(moment('2031-05-10T12:00').valueOf());
  expect(formatPastDay(date)).toBe(expected);
});
