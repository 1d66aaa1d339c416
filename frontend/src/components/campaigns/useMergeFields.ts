import { useTranslation } from 'react-i18next';

import type { Insertion } from '../richText/types';

const NAMES = ['firstName', 'lastName', 'company', 'jobTitle', 'organizationName'] as const;

/** The merge fields to offer as chips. Those that are often blank come with a fallback to edit. */
export function useMergeFields(): Insertion[] {
  const { t } = useTranslation();
  const fallbacks: Partial<Record<string, string>> = {
    firstName: t('campaigns.fallbacks.firstName'),
    company: t('campaigns.fallbacks.company'),
  };
  return NAMES.map((name) => ({
    label: t(`campaigns.mergeFields.${name}`),
    text: `{{${[name, fallbacks[name]].filter(Boolean).join('|')}}}`,
  }));
}
