import { useTranslation } from 'react-i18next';

import type { SlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

export default function ScheduleMeetingRow({ contact }: SlotProps['contactMenu']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="calendar-plus"
      title={t('scheduling.meeting.schedule')}
      onPress={() => navigation.navigate('MeetingForm', { contactId: contact.id })}
    />
  );
}
