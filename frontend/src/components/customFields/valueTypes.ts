import type { Tone } from '../../styles/tokens';
import type { ValueType } from '../../utils/customValues';
import type { IconName } from '../common/Icon';

export const VALUE_TYPES: Record<ValueType, { icon: IconName; tone: Tone }> = {
  text: { icon: 'text-short', tone: 'info' },
  number: { icon: 'numeric', tone: 'warning' },
  money: { icon: 'cash', tone: 'success' },
  date: { icon: 'calendar-outline', tone: 'warning' },
  choice: { icon: 'radiobox-marked', tone: 'violet' },
  checkbox: { icon: 'checkbox-marked-outline', tone: 'violet' },
  link: { icon: 'link-variant', tone: 'teal' },
};
