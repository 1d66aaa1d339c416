import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { getDayOffset } from '../../utils/dates';
import { Chip } from '../common/Chip';

const MORNING_HOUR = 9;
const END_OF_WORK_HOUR = 17;
const SHORTCUTS = [
  { dayOffset: 0, labelKey: 'common.today' },
  { dayOffset: 1, labelKey: 'common.tomorrow' },
  { dayOffset: 7, labelKey: 'tasks.nextWeek' },
] as const;

/** Returns 9:00 on a later day, and for today the end of the working day or the next hour. */
export function getDefaultDueTime(dayOffset: number): string {
  const todayHour = Math.min(23, Math.max(END_OF_WORK_HOUR, moment().hour() + 1));
  const day = moment().startOf('day').add(dayOffset, 'days');
  return day.hour(dayOffset === 0 ? todayHour : MORNING_HOUR).toISOString();
}

interface DueShortcutsProps {
  dueAt: string | null;
  onChange(dueAt: string): void;
}

export function DueShortcuts({ dueAt, onChange }: DueShortcutsProps) {
  const { t } = useTranslation();
  return (
    <View style={layout.wrap}>
      {SHORTCUTS.map(({ dayOffset, labelKey }) => (
        <Chip
          key={dayOffset}
          label={t(labelKey)}
          isSelected={dueAt !== null && getDayOffset(dueAt) === dayOffset}
          onPress={() => onChange(getDefaultDueTime(dayOffset))}
        />
      ))}
    </View>
  );
}
