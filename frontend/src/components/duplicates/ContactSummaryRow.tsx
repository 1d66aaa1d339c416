import { useIsLargeText } from '../../contexts/LargeTextContext';
import type { Contact } from '../../services/generated/api';
import { formatPhone } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface ContactSummaryRowProps extends Omit<ListRowProps, 'title'> {
  contact: Contact;
}

/** Shows the details that distinguish two similar contacts. */
export function ContactSummaryRow({ contact, ...props }: ContactSummaryRowProps) {
  const { displayName, company, email, phone, additionalEmails, additionalPhones } = contact;
  const phones = [phone, ...additionalPhones].filter((text) => text && text !== displayName);
  const details = [company, email, ...additionalEmails].filter(
    (text) => text && text !== displayName,
  );
  // In large text, an email address needs the avatar's width to fit one line.
  const hasAvatar = !useIsLargeText();
  return (
    <ListRow
      title={displayName}
      subtitle={[...details, ...phones.map(formatPhone)].join('\n')}
      subtitleLines={5}
      leading={hasAvatar && <Avatar name={displayName} />}
      {...props}
    />
  );
}
