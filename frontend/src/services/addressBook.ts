import * as Contacts from 'expo-contacts';
import { File, Paths } from 'expo-file-system';

import type { LocalFile } from './deviceFiles';

export interface DeviceContact {
  id: string;
  firstName: string;
  lastName: string;
  company: string;
  jobTitle: string;
  emails: string[];
  phones: string[];
  /** The street, city, region, postal code and country of the first address. */
  addressParts: string[];
  website: string;
}

export interface AddressBook {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  listContacts(): Promise<DeviceContact[]>;
  /** Makes vCard text uploadable. */
  createFile(name: string, text: string): LocalFile;
}

export const deviceAddressBook: AddressBook = {
  hasPermission: async () => (await Contacts.getPermissionsAsync()).granted,
  requestPermission: async () => (await Contacts.requestPermissionsAsync()).granted,
  async listContacts() {
    const { ContactField } = Contacts;
    // iOS reserves notes for apps with a special entitlement.
    const fields = [
      ContactField.GIVEN_NAME,
      ContactField.FAMILY_NAME,
      ContactField.COMPANY,
      ContactField.JOB_TITLE,
      ContactField.EMAILS,
      ContactField.PHONES,
      ContactField.ADDRESSES,
      ContactField.URL_ADDRESSES,
    ] as const;
    const sortOrder = Contacts.ContactsSortOrder.GivenName;
    const contacts = await Contacts.Contact.getAllDetails(fields, { sortOrder });
    return contacts.map((contact) => {
      const { street, city, state, region, postcode, country } = contact.addresses?.[0] ?? {};
      return {
        id: contact.id,
        firstName: contact.givenName ?? '',
        lastName: contact.familyName ?? '',
        company: contact.company ?? '',
        jobTitle: contact.jobTitle ?? '',
        emails: contact.emails?.flatMap(({ address }) => address || []) ?? [],
        phones: contact.phones?.flatMap(({ number }) => number || []) ?? [],
        addressParts: [street, city, state || region, postcode, country].map((part) => part ?? ''),
        website: contact.urlAddresses?.[0]?.url ?? '',
      };
    });
  },
  createFile(name, text) {
    const file = new File(Paths.cache, 'address-book.vcf');
    file.create({ overwrite: true });
    file.write(text);
    return { uri: file.uri, name, contentType: 'text/vcard', sizeBytes: file.size };
  },
};
