import { useAppNavigation } from '../../navigation/routes';
import type { Contact } from '../../services/generated/api';
import { formatPhone, joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { ScorePill } from './ScorePill';

export function describeContact(contact: Contact): string {
  const { displayName, company, email, phone, tags } = contact;
  const detail = [company, email, phone].find((text) => text && text !== displayName);
  return joinDetails(detail && detail === phone ? formatPhone(phone) : detail, tags[0]);
}

interface ContactRowProps {
  contact: Contact;
  subtitle?: string;
  onLongPress?(): void;
}

export function ContactRow({ contact, subtitle, onLongPress }: ContactRowProps) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={contact.displayName}
      subtitle={
        <SyncStatus recordId={contact.id}>{subtitle ?? describeContact(contact)}</SyncStatus>
      }
      leading={<Avatar name={contact.displayName} />}
      trailing={<ScorePill score={contact.score} />}
      onPress={() => navigation.navigate('Contact', { id: contact.id })}
      onLongPress={onLongPress}
    />
  );
}
