import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { i18n } from '../../i18n';
import { convertToLatinDigits } from '../../utils/money';
import { createResolver, requiredText } from '../../utils/validation';
import { TextField, type TextFieldProps } from '../form/TextField';

export interface CodeValues {
  code: string;
}

const DIGITS_SCHEMA = v.object({
  code: v.pipe(
    v.string(),
    v.transform((text) => convertToLatinDigits(text).replace(/\s/g, '')),
    v.regex(/^\d{6}$/, () => i18n.t('auth.invalidCode')),
  ),
});
const RECOVERY_SCHEMA = v.object({ code: requiredText(40) });

export function useCodeForm(isRecoveryCode = false) {
  return useForm<CodeValues>({
    resolver: createResolver<CodeValues, CodeValues>(
      isRecoveryCode ? RECOVERY_SCHEMA : DIGITS_SCHEMA,
    ),
    defaultValues: { code: '' },
  });
}

interface CodeFieldProps extends Pick<TextFieldProps<CodeValues>, 'autoFocus' | 'onSubmitEditing'> {
  control: Control<CodeValues>;
  isRecoveryCode?: boolean;
}

export function CodeField({ isRecoveryCode, ...props }: CodeFieldProps) {
  const { t } = useTranslation();
  return isRecoveryCode ? (
    <TextField
      {...props}
      name="code"
      autoCapitalize="none"
      autoCorrect={false}
      label={t('twoStep.recoveryCode')}
    />
  ) : (
    <TextField
      {...props}
      name="code"
      kind="integer"
      autoComplete="one-time-code"
      label={t('auth.code')}
    />
  );
}
