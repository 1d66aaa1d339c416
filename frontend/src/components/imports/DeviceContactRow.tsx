import { CheckboxRow } from '../common/CheckboxRow';

import type { DeviceContact } from '../../services/addressBook';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { getDeviceContactName } from './vcard';

interface DeviceContactRowProps {
  contact: DeviceContact;
  isSelected: boolean;
  onToggle(id: string): void;
}

export function DeviceContactRow({ contact, isSelected, onToggle }: DeviceContactRowProps) {
  const name = getDeviceContactName(contact);
  const details = [contact.phones[0], contact.emails[0]].filter((text) => text !== name);
  return (
    <CheckboxRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(...details)}
      isChecked={isSelected}
      onToggle={() => onToggle(contact.id)}
    />
  );
}
