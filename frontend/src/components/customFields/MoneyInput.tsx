import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCurrencyOptions } from '../../hooks/useCurrencyOptions';
import type { Money } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDecimalInput, parseDecimalInput } from '../../utils/money';
import { SelectInput } from '../form/SelectInput';
import { TypedInput } from './TypedInput';

interface MoneyInputProps {
  label: string;
  value: Money | null;
  error?: string;
  onChange(value: Money | null): void;
}

export function MoneyInput({ label, value, error, onChange }: MoneyInputProps) {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const [currency, setCurrency] = useState(value?.currency ?? organization.currency);
  return (
    <View style={layout.columns}>
      <TypedInput
        {...{ label, error }}
        initialText={formatDecimalInput(value?.amount ?? '')}
        inputMode="decimal"
        style={layout.fill}
        onChangeText={(text) =>
          onChange(text ? { amount: parseDecimalInput(text) ?? text, currency } : null)
        }
      />
      <SelectInput
        label={t('deals.fields.currency')}
        options={useCurrencyOptions(currency)}
        value={currency}
        style={styles.currency}
        onChange={(code) => {
          setCurrency(code);
          if (value) onChange({ ...value, currency: code });
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  currency: { width: 112 },
});
