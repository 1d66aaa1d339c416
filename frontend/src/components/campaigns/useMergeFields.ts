import { useTranslation } from 'react-i18next';

import { useCustomFields } from '../../hooks/useCustomFields';
import { CUSTOM_PREFIX } from '../../utils/customValues';
import type { Insertion } from '../richText/types';

const NAMES = ['firstName', 'lastName', 'company', 'jobTitle', 'organizationName'] as const;

/** The merge fields to offer as chips. Those that are often blank come with a fallback to edit. */
export function useMergeFields(): Insertion[] {
  const { t } = useTranslation();
  const customFields = useCustomFields('contact').items;
  const fallbacks: Partial<Record<string, string>> = {
    firstName: t('campaigns.fallbacks.firstName'),
    company: t('campaigns.fallbacks.company'),
  };
  const insertions = NAMES.map((name) => ({
    label: t(`campaigns.mergeFields.${name}`),
    text: `{{${[name, fallbacks[name]].filter(Boolean).join('|')}}}`,
  }));
  return [
    ...insertions,
    ...customFields.map(({ key, label }) => ({ label, text: `{{${CUSTOM_PREFIX}${key}}}` })),
  ];
}
