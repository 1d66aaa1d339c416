import { useTranslation } from 'react-i18next';

import { SmsCounter } from '../common/SmsCounter';
import { Text } from '../common/Text';
import { countTokenCharacters } from './template';

/** The server limits the stored `text`, whose tokens are longer than their labels, so a note says so. */
export function TemplateSmsCounter({ text }: { text: string }) {
  const { t } = useTranslation();
  const tokenLength = countTokenCharacters(text);
  return (
    <>
      <SmsCounter text={text} />
      {tokenLength > 0 && (
        <Text variant="secondary">{t('campaigns.smsMergeFieldHelp', { number: tokenLength })}</Text>
      )}
    </>
  );
}
