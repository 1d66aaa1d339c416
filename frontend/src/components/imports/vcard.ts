import type { DeviceContact } from '../../services/addressBook';

export function getDeviceContactName(contact: DeviceContact): string {
  const fullName = `${contact.firstName} ${contact.lastName}`.trim();
  return fullName || contact.company || contact.emails[0] || contact.phones[0] || '';
}

function formatProperty(name: string, ...parts: string[]): string[] {
  const escapeText = (text: string) => text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
  return parts.some(Boolean) ? [`${name}:${parts.map(escapeText).join(';')}`] : [];
}

/** Writes vCard 3.0, so that the address book takes the same path as an uploaded file. */
export function formatVcards(contacts: DeviceContact[]): string {
  const lines = contacts.flatMap((contact) => [
    'BEGIN:VCARD',
    'VERSION:3.0',
    ...formatProperty('FN', getDeviceContactName(contact)),
    ...formatProperty('N', contact.lastName, contact.firstName),
    ...formatProperty('ORG', contact.company),
    ...formatProperty('TITLE', contact.jobTitle),
    ...contact.emails.flatMap((email) => formatProperty('EMAIL', email)),
    ...contact.phones.flatMap((phone) => formatProperty('TEL', phone)),
    ...formatProperty('ADR', '', '', ...contact.addressParts),
    ...formatProperty('URL', contact.website),
    'END:VCARD',
  ]);
  return `${lines.join('\r\n')}\r\n`;
}
