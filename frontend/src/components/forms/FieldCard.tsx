import type { ReactNode } from 'react';
import { type Control, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCustomFields } from '../../hooks/useCustomFields';
import { CUSTOM_PREFIX } from '../../utils/customValues';
import { joinDetails } from '../../utils/text';
import { StepCard } from '../common/StepCard';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { TextListField } from '../form/TextListField';
import type { BuilderValues } from './builderSchema';
import { ContactFieldSelect } from './ContactFieldSelect';
import { CUSTOM_VALUE_TYPES, FIELD_TYPES, hasOptions } from './fieldTypes';

interface FieldCardProps {
  control: Control<BuilderValues>;
  index: number;
  isExpanded: boolean;
  menu: ReactNode;
  onPress(): void;
}

/** One field of a form. It shows its settings while it is expanded or has an error. */
export function FieldCard({ control, index, isExpanded, menu, onPress }: FieldCardProps) {
  const { t } = useTranslation();
  const name = `fields.${index}` as const;
  const fields = useWatch({ control, name: 'fields' });
  const hasError = Boolean(useFormState({ control }).errors.fields?.[index]);
  const customFields = useCustomFields('contact').items;
  const field = fields[index];
  if (!field) return null;
  const { icon, tone, contactFields } = FIELD_TYPES[field.type];
  const contactOptions = [
    ...contactFields.map((value) => ({ value, label: t(`forms.contactFields.${value}`) })),
    ...customFields
      .filter(({ valueType }) => CUSTOM_VALUE_TYPES[field.type].includes(valueType))
      .map(({ key, label, choices }) => ({
        value: CUSTOM_PREFIX + key,
        label,
        choiceLabels: choices.filter((each) => !each.isArchived).map((each) => each.label),
      })),
  ].filter(({ value }) => !fields.some((other) => other !== field && other.contactField === value));
  const filledName = contactOptions.find(({ value }) => value === field.contactField)?.label;

  const settings = (
    <>
      <TextField
        control={control}
        name={`${name}.label`}
        label={t(field.type === 'consent' ? 'forms.consentLabel' : 'forms.label')}
        wrapsText
        onFocus={isExpanded ? undefined : onPress}
      />
      {hasOptions(field.type) && (
        <TextListField
          control={control}
          name={`${name}.options`}
          label={t('forms.option')}
          addLabel={t('forms.addOption')}
          wrapsText
          onFocus={isExpanded ? undefined : onPress}
        />
      )}
      {contactOptions.length > 0 && (
        <ContactFieldSelect {...{ control, index }} options={contactOptions} />
      )}
      <SwitchField control={control} name={`${name}.required`} label={t('common.required')} />
    </>
  );
  return (
    <StepCard
      {...{ icon, tone, menu, onPress }}
      label={joinDetails(t(`forms.types.${field.type}`), field.required && t('common.required'))}
      title={field.label || t('forms.newField')}
      description={
        filledName ? t('forms.fills', { name: filledName }) : joinDetails(...field.options)
      }
    >
      {(isExpanded || hasError) && settings}
    </StepCard>
  );
}
