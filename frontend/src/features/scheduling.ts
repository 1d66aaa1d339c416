import type { IconName } from '../components/common/Icon';
import type { TranslationKey } from '../i18n';
import { bookingPagesResource } from '../resources/bookingPages';
import { meetingsResource } from '../resources/meetings';
import type { Tone } from '../styles/tokens';
import { formatDateTime } from '../utils/dates';
import { STAFF_ROLES, TEAM_ROLES } from '../utils/roles';
import { joinDetails } from '../utils/text';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Calendar: { date?: string } | undefined;
    CalendarSettings: undefined;
    Meeting: { id: string };
    MeetingForm: { id?: string; contactId?: string; date?: string } | undefined;
    Recorder: { meetingId: string };
    Recording: { id: string };
    BookingPages: undefined;
    BookingPageForm: { id?: string } | undefined;
  }
}

type DescribeEntry = NonNullable<Feature['timelineRows']>[string];

function describeMeeting(icon: IconName, tone: Tone, titleKey: TranslationKey): DescribeEntry {
  return ({ data }, t) => ({
    icon,
    tone,
    title: t(titleKey),
    subtitle: joinDetails(String(data.title), formatDateTime(String(data.startAt))),
  });
}

export const schedulingFeature: Feature = {
  resources: [meetingsResource, bookingPagesResource],
  dependentTags: { 'meeting.transcript': ['meetings', 'recordings'], contacts: ['meetings'] },
  screens: [
    {
      name: 'Calendar',
      path: 'calendar',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/calendar/CalendarScreen').default,
    },
    {
      name: 'CalendarSettings',
      path: 'calendar-settings',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/calendar/CalendarSettingsScreen').default,
    },
    {
      name: 'Meeting',
      path: 'meetings/:id',
      resourceName: 'meetings',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/meetings/MeetingScreen').default,
    },
    {
      name: 'MeetingForm',
      path: 'meeting-form/:id?',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/meetings/MeetingFormScreen').default,
    },
    {
      name: 'Recorder',
      path: 'meetings/:meetingId/record',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/meetings/RecorderScreen').default,
    },
    {
      name: 'Recording',
      path: 'recordings/:id',
      resourceName: 'recordings',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/meetings/RecordingScreen').default,
    },
    {
      name: 'BookingPages',
      path: 'booking-pages',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/bookingPages/BookingPagesScreen').default,
    },
    {
      name: 'BookingPageForm',
      path: 'booking-page-form/:id?',
      resourceName: 'booking-pages',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/bookingPages/BookingPageFormScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'work',
      route: 'Calendar',
      labelKey: 'scheduling.calendar.title',
      icon: 'calendar',
      tone: 'info',
      roles: STAFF_ROLES,
      order: 20,
    },
  ],
  slots: [
    {
      slot: 'homeSection',
      roles: STAFF_ROLES,
      order: 40,
      getComponent: () => require('../components/meetings/UpcomingMeetingsSection').default,
    },
    {
      slot: 'contactMenu',
      roles: TEAM_ROLES,
      order: 15,
      getComponent: () => require('../components/meetings/ScheduleMeetingRow').default,
    },
    {
      slot: 'background',
      roles: STAFF_ROLES,
      order: 30,
      getComponent: () => require('../components/recordings/RecordingUploader').default,
    },
  ],
  timelineRows: {
    'meeting.created': describeMeeting('calendar-plus', 'info', 'scheduling.events.created'),
    'meeting.attendee_added': describeMeeting('calendar-plus', 'info', 'scheduling.events.added'),
    'meeting.booked': describeMeeting('calendar-check', 'success', 'scheduling.events.booked'),
    'meeting.rescheduled': describeMeeting('calendar-clock', 'warning', 'scheduling.events.moved'),
    'meeting.cancelled': describeMeeting('calendar-remove', 'error', 'scheduling.events.cancelled'),
    'meeting.transcribed': describeMeeting('microphone', 'violet', 'scheduling.statuses.ready'),
  },
};
