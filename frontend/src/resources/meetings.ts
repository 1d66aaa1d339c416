import moment from 'moment';

import type { Meeting, MeetingRequest, MeetingsListApiArg } from '../services/generated/api';
import type { Resource } from '../store/resource';
import { STAFF_ROLES } from '../utils/roles';
import { includesText } from '../utils/text';

export const meetingsResource: Resource<Meeting, MeetingsListApiArg, MeetingRequest> = {
  name: 'meetings',
  defaults: {
    title: '',
    description: '',
    startAt: '',
    endAt: '',
    status: 'scheduled',
    hostId: null,
    hostName: null,
    attendeeContactIds: [],
    attendeeNames: [],
    sendsInvitations: true,
    location: '',
    videoUrl: '',
    roomName: '',
    joinUrl: null,
    isBookedOnline: false,
    answers: null,
    recordingUrl: null,
    transcriptStatus: 'none',
  },
  getLabel: (meeting) => meeting.title,
  filters: {
    search: (meeting, search) => includesText(meeting.title, search),
    contactId: (meeting, contactId) => meeting.attendeeContactIds.includes(contactId),
    endsAfter: (meeting, time) => Date.parse(meeting.endAt) > Date.parse(time),
    startsBefore: (meeting, time) => Date.parse(meeting.startAt) < Date.parse(time),
  },
  orderings: { startAt: (meeting) => Date.parse(meeting.startAt) },
  defaultOrdering: 'startAt',
  formRoute: 'MeetingForm',
  fieldLabelsKey: 'scheduling.meeting.fields',
  workingSet: {
    roles: STAFF_ROLES,
    maxCount: 200,
    getParams: (hostId) => ({ hostId, endsAfter: moment().startOf('week').toISOString() }),
  },
};
