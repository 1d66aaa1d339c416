import { useTranslation } from 'react-i18next';

import { useCustomFields } from '../../hooks/useCustomFields';
import { CUSTOM_PREFIX, type RecordType } from '../../utils/customValues';
import type { Option } from '../common/OptionSheet';
import { VALUE_TYPES } from '../customFields/valueTypes';

const CONTACT_ICONS = {
  fullName: 'account-outline',
  firstName: 'account-outline',
  middleName: 'account-outline',
  lastName: 'account-outline',
  email: 'email-outline',
  phone: 'phone-outline',
  company: 'domain',
  jobTitle: 'briefcase-outline',
  tags: 'tag-outline',
  note: 'note-text-outline',
  website: 'web',
  source: 'source-branch',
  address: 'map-marker-outline',
  street: 'map-marker-outline',
  city: 'map-marker-outline',
  region: 'map-marker-outline',
  postalCode: 'map-marker-outline',
  country: 'map-marker-outline',
  emailSubscribed: 'email-check-outline',
  emailUnsubscribed: 'email-off-outline',
  smsSubscribed: 'message-check-outline',
  smsUnsubscribed: 'message-off-outline',
  emailDisplayName: 'email-outline',
} as const;
const DEAL_ICONS = {
  title: 'format-title',
  value: 'cash',
  currency: 'currency-usd',
  stage: 'view-column-outline',
  status: 'trophy-outline',
  closeDate: 'calendar-outline',
  owner: 'account-tie-outline',
  contactName: 'account-outline',
  contactFirstName: 'account-outline',
  contactLastName: 'account-outline',
  contactEmail: 'email-outline',
  contactPhone: 'phone-outline',
  company: 'domain',
  lostReason: 'comment-question-outline',
  outcomeDate: 'calendar-check-outline',
  createdDate: 'calendar-plus',
  externalId: 'identifier',
} as const;

const listKeys = <Key extends string>(icons: Record<Key, string>) => Object.keys(icons) as Key[];

/** Lists what a column can be imported as. */
export function useFieldOptions(recordType: RecordType): Option<string | null>[] {
  const { t } = useTranslation();
  const customOptions = useCustomFields(recordType).items.map(({ key, label, valueType }) => ({
    value: CUSTOM_PREFIX + key,
    label,
    description: t('imports.customField'),
    icon: VALUE_TYPES[valueType].icon,
  }));
  const builtInOptions =
    recordType === 'deal'
      ? listKeys(DEAL_ICONS).map((value) => ({
          value,
          label: t(`imports.deals.fields.${value}`),
          icon: DEAL_ICONS[value],
        }))
      : listKeys(CONTACT_ICONS).map((value) => ({
          value,
          label: t(`imports.fields.${value}`),
          icon: CONTACT_ICONS[value],
        }));
  return [
    { value: null, label: t('imports.fields.none'), icon: 'cancel' },
    ...builtInOptions,
    ...customOptions,
  ];
}
