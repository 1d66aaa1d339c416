import { getCalendars } from 'expo-localization';
import moment from 'moment';

import { type Language, LANGUAGES } from './languages';

/** The regions whose English puts the month before the day. */
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const getUnchangedText = (text: string) => text;

/** Selects moment's locale for `language`, with the device's first weekday and 24-hour clock. */
export function applyDateLocale(language: Language, regionCode?: string | null): void {
  const { firstWeekday, uses24hourClock } = getCalendars()[0];
  const isDayFirst = language === 'en' && !MONTH_FIRST_REGIONS.includes(regionCode ?? 'US');
  const name = isDayFirst ? 'en-gb' : LANGUAGES[language].momentLocale;
  const locale = moment.localeData(name);
  const defaultTimeFormat = language === 'en' ? 'h:mm\u00a0A' : locale.longDateFormat('LT');
  moment.updateLocale(name, {
    week: { dow: firstWeekday ? firstWeekday - 1 : locale.firstDayOfWeek() },
    longDateFormat: {
      LT: uses24hourClock ? 'HH:mm' : defaultTimeFormat,
    } as moment.LongDateFormatSpec,
    // moment's Arabic would write Arabic-Indic digits into the dates that the API receives.
    preparse: getUnchangedText,
    postformat: getUnchangedText,
  });
}

export function uses24HourClock(): boolean {
  return !moment.localeData().longDateFormat('LT').includes('A');
}
