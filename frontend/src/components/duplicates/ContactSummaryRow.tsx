import type { Contact } from '../../services/generated/api';
import { formatPhone, joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { ListRow, type ListRowProps } from '../common/ListRow';

interface ContactSummaryRowProps extends Omit<ListRowProps, 'title'> {
  contact: Contact;
}

/** Shows the details that tell two similar contacts apart. */
export function ContactSummaryRow({ contact, ...props }: ContactSummaryRowProps) {
  const { displayName, company, email, phone } = contact;
  const details = [company, email, phone].filter((text) => text !== displayName);
  return (
    <ListRow
      title={displayName}
      subtitle={joinDetails(...details.map((text) => (text === phone ? formatPhone(text) : text)))}
      subtitleLines={2}
      leading={<Avatar name={displayName} />}
      {...props}
    />
  );
}
