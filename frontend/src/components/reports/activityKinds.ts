import type { ActivityCounts } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import type { IconName } from '../common/Icon';

export type ActivityKind = keyof ActivityCounts;

export const ACTIVITY_KINDS: Record<ActivityKind, { icon: IconName; tone: Tone }> = {
  tasks: { icon: 'check-circle-outline', tone: 'success' },
  calls: { icon: 'phone-outline', tone: 'teal' },
  meetings: { icon: 'calendar-outline', tone: 'violet' },
  messages: { icon: 'send-outline', tone: 'info' },
  notes: { icon: 'note-text-outline', tone: 'warning' },
  deals: { icon: 'view-column-outline', tone: 'info' },
};
