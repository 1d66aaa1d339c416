import { useTranslation } from 'react-i18next';

import { Notice } from '../common/Notice';
import { OutlinedInput } from '../form/OutlinedInput';
import type { Template } from './template';

const NEVER_BLANK_NAMES = [
  'organizationName',
  'dealTitle',
  'taskTitle',
  'invoiceNumber',
  'invoiceTotal',
  'invoiceUrl',
  'meetingTitle',
  'meetingTime',
];

interface FallbackInputsProps {
  template: Template;
  onChange(storedText: string): void;
}

/** One input for the fallback of each token in `template`, after a warning about an invalid token. */
export function FallbackInputs({ template, onChange }: FallbackInputsProps) {
  const { t } = useTranslation();
  const invalidToken = template.findInvalidToken();
  return (
    <>
      {invalidToken && (
        <Notice tone="warning" message={t('campaigns.notAMergeField', { text: invalidToken })} />
      )}
      {template.tokens
        .filter(({ name }) => !NEVER_BLANK_NAMES.includes(name))
        .map((token) => (
          <OutlinedInput
            key={token.displayedText}
            label={t('campaigns.fallbackFor', { field: token.displayedText })}
            value={token.fallback}
            autoCapitalize="none"
            onChangeText={(fallback) => onChange(template.replaceFallback(token, fallback))}
          />
        ))}
    </>
  );
}
