import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RecordSheet } from '../common/RecordSheet';
import { CONTACT_CHOICE } from '../contacts/ContactField';

interface Attendee {
  id: string;
  name: string;
}

interface AttendeeListProps {
  attendees: Attendee[];
  onChange(attendees: Attendee[]): void;
}

export function AttendeeList({ attendees, onChange }: AttendeeListProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const omitAttendee = (id: string) => attendees.filter((attendee) => attendee.id !== id);
  return (
    <>
      {attendees.map(({ id, name }) => (
        <ListRow
          key={id}
          title={name}
          leading={<Avatar name={name} size={32} />}
          trailingControl={
            <IconButton
              icon="close"
              label={t('common.removeItem', { label: name })}
              onPress={() => onChange(omitAttendee(id))}
            />
          }
        />
      ))}
      <ListRow
        icon="account-plus-outline"
        title={t('scheduling.meeting.addAttendee')}
        titleColor="primary"
        onPress={sheet.open}
      />
      <RecordSheet
        {...sheet.props}
        {...CONTACT_CHOICE}
        title={t('scheduling.meeting.addAttendee')}
        onSelect={({ id, displayName }) =>
          onChange([...omitAttendee(id), { id, name: displayName }])
        }
      />
    </>
  );
}
