import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { i18n } from '../../i18n';
import { convertToLatinDigits } from '../../utils/money';
import { createResolver, requiredText } from '../../utils/validation';
import { TextField, type TextFieldProps } from '../form/TextField';

export interface CodeValues {
  code: string;
}

const normalizeCode = (text: string) => convertToLatinDigits(text).replace(/\s/g, '');

const DIGITS_SCHEMA = v.object({
  code: v.pipe(
    v.string(),
    v.transform(normalizeCode),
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

interface CodeFieldProps extends Pick<TextFieldProps<CodeValues>, 'autoFocus'> {
  control: Control<CodeValues>;
  isRecoveryCode?: boolean;
  /** Called on the return key, and when an edit completes a different six-digit code. */
  onSubmit?(): void;
}

export function CodeField({ isRecoveryCode, onSubmit, ...props }: CodeFieldProps) {
  const { t } = useTranslation();
  const { field, formState } = useController({ control: props.control, name: 'code' });
  // A code is single-use, so a concurrent second request would fail.
  const submitCode = formState.isSubmitting ? undefined : onSubmit;

  function changeDigits(code: string): void {
    const isChanged = normalizeCode(code) !== normalizeCode(field.value);
    field.onChange(code);
    if (isChanged && v.is(DIGITS_SCHEMA, { code })) submitCode?.();
  }

  return isRecoveryCode ? (
    <TextField
      {...props}
      name="code"
      autoCapitalize="none"
      autoCorrect={false}
      label={t('twoStep.recoveryCode')}
      onSubmitEditing={submitCode}
    />
  ) : (
    <TextField
      {...props}
      name="code"
      kind="integer"
      autoComplete="one-time-code"
      label={t('auth.code')}
      onChangeText={changeDigits}
      onSubmitEditing={submitCode}
    />
  );
}
