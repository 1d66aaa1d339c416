import { useTranslation } from 'react-i18next';

import { useCustomFields } from '../../hooks/useCustomFields';
import { CUSTOM_PREFIX } from '../../utils/customValues';
import type { MergeField } from './template';

const NAMES = [
  'firstName',
  'lastName',
  'fullName',
  'company',
  'jobTitle',
  'email',
  'phone',
  'organizationName',
] as const;

/** A contact's merge fields. Those that are often blank have a default fallback. */
export function useMergeFields(): MergeField[] {
  const { t } = useTranslation();
  const customFields = useCustomFields('contact').items;
  const fallbacks: Partial<Record<string, string>> = {
    firstName: t('campaigns.fallbacks.firstName'),
    company: t('campaigns.fallbacks.company'),
  };
  return [
    ...NAMES.map((name) => ({
      name,
      label: t(`campaigns.mergeFields.${name}`),
      defaultFallback: fallbacks[name],
    })),
    ...customFields.map(({ key, label }) => ({ name: CUSTOM_PREFIX + key, label })),
  ];
}
