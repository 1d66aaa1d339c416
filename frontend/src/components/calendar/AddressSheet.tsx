import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { createResolver, optionalText, requiredText } from '../../utils/validation';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet, type SheetProps } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../form/TextField';

interface AddressSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  message: string;
  label: string;
  submitLabel: string;
  /** The current address. With it, the field may be emptied. */
  initialUrl?: string;
  /** With it, the sheet also asks for a name. */
  initialName?: string;
  onSubmit(values: { url: string; name: string }): Promise<unknown>;
}

function AddressForm(props: AddressSheetProps) {
  const { message, label, submitLabel, initialUrl, initialName, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const schema = v.object({
    url: initialUrl ? optionalText(2000) : requiredText(2000),
    name: initialName ? requiredText(120) : v.string(),
  });
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { url: initialUrl ?? '', name: initialName ?? '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const submitAddress = () => submitForm((values) => onSubmit(values).then(onClose));
  return (
    <>
      <Text color="secondary">{message}</Text>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <TextField control={form.control} name="url" kind="url" label={label} autoFocus />
      {initialName && (
        <TextField control={form.control} name="name" label={t('scheduling.settings.name')} />
      )}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitAddress} />
    </>
  );
}

/** A sheet that asks for one web address. */
export function AddressSheet(props: AddressSheetProps) {
  return (
    <Sheet isVisible={props.isVisible} title={props.title} variant="padded" onClose={props.onClose}>
      <AddressForm {...props} />
    </Sheet>
  );
}
