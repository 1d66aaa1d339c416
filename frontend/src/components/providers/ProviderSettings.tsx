import { useTranslation } from 'react-i18next';

import type { Provider } from '../../services/generated/api';
import { formatNumber } from '../../utils/money';
import { formatPhone } from '../../utils/text';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Section } from '../common/Section';
import { PROVIDER_KINDS, type ProviderField } from './providerKinds';
import { hasStoredSecret, toFormValues } from './providerValues';

export function ProviderSettings({ provider }: { provider: Provider }) {
  const { t } = useTranslation();
  const values = toFormValues(provider);

  function formatValue(field: ProviderField): string {
    const { name } = field;
    if (name.startsWith('imap') && !provider.imapHost) return '';
    if (name === 'smtpSecurity' || name === 'imapSecurity') {
      return t(`providers.security.${provider[name]}`);
    }
    if (name === 'sendsPerMinute') return formatNumber(values[name]);
    if (field.input === 'phone') return formatPhone(values[name]);
    return hasStoredSecret(provider, field) ? t('providers.secretSaved') : values[name];
  }

  return PROVIDER_KINDS[provider.kind].sections.map(({ titleKey, fields }) => {
    const filledFields = fields.filter(formatValue);
    return (
      filledFields.length > 0 && (
        <Section key={titleKey} title={t(titleKey)}>
          <Card>
            {filledFields.map((field) => (
              <DetailRow
                key={field.name}
                label={t(`providers.fields.${field.textKey}.label`)}
                value={formatValue(field)}
              />
            ))}
          </Card>
        </Section>
      )
    );
  });
}
