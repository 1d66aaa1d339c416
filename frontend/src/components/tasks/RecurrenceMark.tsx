import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '../../services/generated/api';
import { Icon } from '../common/Icon';

export function RecurrenceMark({
  task: { recurrence = 'none', recurrenceInterval },
}: {
  task: Task;
}) {
  const { t } = useTranslation();
  if (recurrence === 'none') return null;
  return (
    <View role="img" aria-label={t(`tasks.schedules.${recurrence}`, { count: recurrenceInterval })}>
      <Icon name="repeat" size={18} />
    </View>
  );
}
