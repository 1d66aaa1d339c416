import { formatSource } from '../contacts/sources';
import { useTranslation } from 'react-i18next';

import { useCustomFields } from '../../hooks/useCustomFields';
import { useMembers } from '../../hooks/useMembers';
import type { Contact } from '../../services/generated/api';
import { formatCustomValue, getCustomValue } from '../../utils/customValues';
import { formatPhone } from '../../utils/text';
import { translateTerm } from '../settings/translateTerm';

const CUSTOM_FIELD_PREFIX = 'customValues.';

/** Puts an entry of a merge preview's `conflictingFields` in the user's words. */
export function useMergeFields() {
  const { t } = useTranslation();
  const { getName } = useMembers();
  const customFields = useCustomFields('contact').items;
  const findCustomField = (field: string) =>
    customFields.find(({ key }) => CUSTOM_FIELD_PREFIX + key === field);
  return {
    getLabel(field: string): string {
      if (field === 'email' || field === 'phone') return t(`duplicates.mainFields.${field}`);
      if (field.startsWith(CUSTOM_FIELD_PREFIX)) return findCustomField(field)?.label ?? '';
      return translateTerm('contacts.fields', field);
    },
    formatValue(contact: Contact, field: string): string {
      if (field === 'phone') return formatPhone(contact.phone);
      if (field === 'ownerId') return getName(contact.ownerId);
      if (field === 'source') return formatSource(contact.source);
      const customField = findCustomField(field);
      return customField
        ? formatCustomValue(customField, getCustomValue(contact, customField.key))
        : String(contact[field as keyof Contact] ?? '');
    },
  };
}
