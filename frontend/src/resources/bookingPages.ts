import type {
  BookingPage,
  BookingPageRequest,
  BookingPagesListApiArg,
} from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { includesText } from '../utils/text';
import { DEFAULT_RANGE, WEEKDAYS } from '../utils/weeklyHours';

export const bookingPagesResource: Resource<
  BookingPage,
  BookingPagesListApiArg,
  BookingPageRequest
> = {
  name: 'booking-pages',
  defaults: {
    title: '',
    description: '',
    location: '',
    ownerId: null,
    enabled: true,
    durationMin: 30,
    bufferMin: 0,
    minimumNoticeMin: 0,
    horizonDays: 90,
    weeklyHours: Object.fromEntries(WEEKDAYS.slice(0, 5).map((day) => [day, [DEFAULT_RANGE]])),
    daysOff: [],
    timezone: 'UTC',
    questions: [],
    publicUrl: '',
  },
  getLabel: (page) => page.title,
  filters: { search: (page, search) => includesText(page.title, search) },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: 'createdAt',
  formRoute: 'BookingPageForm',
  fieldLabelsKey: 'scheduling.page.fields',
};
