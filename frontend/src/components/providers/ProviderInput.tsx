import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../form/SelectField';
import { TextField } from '../form/TextField';
import type { ProviderField, ProviderValues } from './providerKinds';

const SECURITY_OPTIONS = ['tls', 'starttls', 'none'] as const;
const DEFAULT_PORTS = {
  smtpPort: { tls: '465', starttls: '587', none: '25' },
  imapPort: { tls: '993', starttls: '143', none: '143' },
};

interface ProviderInputProps {
  form: UseFormReturn<ProviderValues>;
  field: ProviderField;
  hasStoredSecret: boolean;
}

export function ProviderInput({ form, field, hasStoredSecret }: ProviderInputProps) {
  const { t } = useTranslation();
  const { name, textKey, input } = field;
  const props = {
    name,
    control: form.control,
    label: t(`providers.fields.${textKey}.label`),
    help: t(hasStoredSecret ? 'providers.secretKept' : `providers.fields.${textKey}.help`),
  };

  /** A port that the user chose stays. */
  function applyDefaultPort(security: (typeof SECURITY_OPTIONS)[number]): void {
    const portName = name === 'smtpSecurity' ? 'smtpPort' : 'imapPort';
    if (Object.values(DEFAULT_PORTS[portName]).includes(form.getValues(portName))) {
      form.setValue(portName, DEFAULT_PORTS[portName][security], { shouldDirty: true });
    }
  }

  if (input === 'security') {
    const options = SECURITY_OPTIONS.map((value) => ({
      value,
      label: t(`providers.security.${value}`),
    }));
    return <SelectField {...props} options={options} onSelect={applyDefaultPort} />;
  }
  if (input === 'code') return <TextField {...props} autoCapitalize="none" autoCorrect={false} />;
  return <TextField {...props} kind={input} />;
}
