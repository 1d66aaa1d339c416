import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { formatTime, formatWeekdayDate } from '../../utils/dates';
import { clipToDay } from '../../utils/meetingTimes';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import type { CalendarEntry } from './useCalendarEntries';

interface EntryListProps {
  dates: string[];
  entries: CalendarEntry[];
}

function renderEntry({ id, kind, title, startAt, endAt, details, onPress }: CalendarEntry) {
  const times = kind === 'task' ? [startAt] : [startAt, endAt];
  const subtitle = joinDetails(times.map((time) => formatTime(time)).join(' – '), details);
  return <ListRow key={id} title={title} subtitle={subtitle} onPress={onPress} />;
}

/** Replaces EntryTimeline for screen readers and for large text, which its grid cannot serve. */
export function EntryList({ dates, entries }: EntryListProps) {
  const { t } = useTranslation();
  const sorted = [...entries].sort((first, second) => moment(first.startAt).diff(second.startAt));
  return (
    <ScrollContent>
      {dates.map((date) => {
        const rows = sorted.filter((entry) => clipToDay(entry, date)).map(renderEntry);
        return (
          <Section key={date} title={formatWeekdayDate(date)}>
            <Card>
              {rows.length > 0 ? (
                rows
              ) : (
                <ListRow title={t('scheduling.calendar.freeDay')} titleColor="secondary" />
              )}
            </Card>
          </Section>
        );
      })}
    </ScrollContent>
  );
}
