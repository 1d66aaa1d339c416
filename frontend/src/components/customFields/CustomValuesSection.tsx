import { type FieldError, type FieldValues, get, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CustomField, CustomValues } from '../../services/generated/api';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import type { FieldProps } from '../form/types';
import { CustomValueInput } from './CustomValueInput';

interface CustomValuesSectionProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  'control' | 'name'
> {
  fields: CustomField[];
}

/** The inputs of a form's `customValues`. Validate them with createCustomValuesSchema(). */
export function CustomValuesSection<Values extends FieldValues>(
  props: CustomValuesSectionProps<Values>,
) {
  const { control, name, fields } = props;
  const { t } = useTranslation();
  const { field: input, formState } = useController({ control, name });
  const values: CustomValues = input.value;
  const errors = get(formState.errors, name) as Partial<Record<string, FieldError>> | undefined;
  if (fields.length === 0) return null;
  return (
    <Section title={t('customFields.section')}>
      <Card variant="padded">
        {fields.map((field) => (
          <CustomValueInput
            key={field.key}
            field={field}
            label={field.label}
            value={values[field.key] ?? null}
            error={errors?.[field.key]?.message}
            onChange={(value) => input.onChange({ ...values, [field.key]: value })}
          />
        ))}
      </Card>
    </Section>
  );
}
