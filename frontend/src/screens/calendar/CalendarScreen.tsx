import moment from 'moment';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryList } from '../../components/calendar/EntryList';
import { EntryTimeline } from '../../components/calendar/EntryTimeline';
import { SkeletonTimeline } from '../../components/calendar/SkeletonTimeline';
import { WeekStrip } from '../../components/calendar/WeekStrip';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { ErrorState } from '../../components/common/ErrorState';
import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonList } from '../../components/common/SkeletonList';
import { DateSheet } from '../../components/form/DateSheet';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCalendarEntries } from '../../components/calendar/useCalendarEntries';
import { useIsLargeText } from '../../contexts/LargeTextContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { DATE_FORMAT, formatMonth } from '../../utils/dates';
import { clipToDay } from '../../utils/meetingTimes';
import { TEAM_ROLES } from '../../utils/roles';

const VIEWS = ['day', 'week'] as const;

const getToday = () => moment().format(DATE_FORMAT);

export default function CalendarScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const Entries = useIsScreenReaderEnabled() || isLargeText ? EntryList : EntryTimeline;
  const navigation = useAppNavigation();
  const { user, role } = useWorkspace();
  const linkedDay = moment(useRouteParams<'Calendar'>()?.date ?? '', DATE_FORMAT, true);
  const [date, setDate] = useState(linkedDay.isValid() ? linkedDay.format(DATE_FORMAT) : getToday);
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const [isTeam, setIsTeam] = useState(false);
  const dateSheet = useDisclosure();
  const menu = useDisclosure();

  const getWeekDay = (index: number) => moment(date).startOf('week').add(index, 'days');
  const weekDates = Array.from({ length: 7 }, (_, index) => getWeekDay(index).format(DATE_FORMAT));
  const week = { startAt: getWeekDay(0).toISOString(), endAt: getWeekDay(7).toISOString() };
  const { entries, isLoading, error, refresh } = useCalendarEntries(
    week,
    isTeam ? undefined : user.id,
  );
  const hasEntries = (day: string) =>
    entries.some((entry) => entry.kind !== 'busy' && clipToDay(entry, day));
  const dates = view === 'day' ? [date] : weekDates;
  const monthName = formatMonth(date);

  function openDay(day: string): void {
    setDate(day);
    setView('day');
  }

  function renderBody(): ReactNode {
    const isTimeline = Entries === EntryTimeline;
    if (isLoading && isTimeline) return <SkeletonTimeline />;
    const datesWithEntries = dates.filter(hasEntries);
    const isEmpty = datesWithEntries.length === 0;
    if (isLoading || (error && isEmpty)) {
      return (
        <ScrollContent>
          {error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonList rowCount={4} />}
        </ScrollContent>
      );
    }
    return (
      <>
        {(error || (isEmpty && isTimeline)) && (
          <View style={styles.notice}>
            {error ? (
              <ErrorNotice error={error} onRetry={refresh} />
            ) : (
              <Notice tone="neutral" message={t(`scheduling.calendar.empty.${view}`)} />
            )}
          </View>
        )}
        {/* The list labels a day without entries as free, which is unknown after an error. */}
        <Entries dates={error && !isTimeline ? datesWithEntries : dates} entries={entries} />
      </>
    );
  }

  return (
    <Screen
      title={monthName.charAt(0).toUpperCase() + monthName.slice(1)}
      titleMenu={{
        label: t('scheduling.calendar.goToDate'),
        arrowPosition: 'title',
        onPress: dateSheet.open,
      }}
      actions={[
        { icon: 'calendar-today', label: t('common.today'), onPress: () => setDate(getToday()) },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      headerContent={
        <WeekStrip
          dates={weekDates}
          selectedDate={view === 'day' ? date : undefined}
          isGridHeading={view === 'week' && Entries === EntryTimeline}
          hasEntries={hasEntries}
          onSelect={openDay}
          onShift={(count) => setDate(moment(date).add(count, 'weeks').format(DATE_FORMAT))}
        />
      }
      fab={{
        label: t('scheduling.meeting.title'),
        accessibilityLabel: t('scheduling.meeting.add'),
        onPress: () => navigation.navigate('MeetingForm', { date }),
      }}
    >
      <ChipRow
        options={VIEWS.map((value) => ({ value, label: t(`scheduling.calendar.${value}`) }))}
        value={view}
        onChange={setView}
      >
        {TEAM_ROLES.includes(role) && (
          <Chip
            icon="account-multiple-outline"
            label={t('scheduling.calendar.team')}
            isSelected={isTeam}
            onPress={() => setIsTeam(!isTeam)}
          />
        )}
      </ChipRow>
      {renderBody()}
      <DateSheet
        {...dateSheet.props}
        title={t('scheduling.calendar.goToDate')}
        selectedDates={[date]}
        onSelect={(day) => {
          dateSheet.props.onClose();
          setDate(day);
        }}
      />
      <MenuSheet {...menu.props} title={t('scheduling.calendar.title')}>
        <MenuRow
          icon="link-variant"
          title={t('scheduling.page.listTitle')}
          onPress={() => navigation.navigate('BookingPages')}
        />
        <MenuRow
          icon="cog-outline"
          title={t('scheduling.settings.title')}
          onPress={() => navigation.navigate('CalendarSettings')}
        />
      </MenuSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
