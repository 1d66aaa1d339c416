import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Option } from '../common/OptionSheet';
import { SelectField } from '../form/SelectField';
import type { BuilderValues } from './builderSchema';

interface ContactFieldOption extends Option<string> {
  /** The choices of a custom field, which replace the form field's options. */
  choiceLabels?: string[];
}

interface ContactFieldSelectProps {
  control: Control<BuilderValues>;
  index: number;
  options: ContactFieldOption[];
}

export function ContactFieldSelect({ control, index, options }: ContactFieldSelectProps) {
  const { t } = useTranslation();
  const { field: answerOptions } = useController({ control, name: `fields.${index}.options` });
  return (
    <SelectField
      control={control}
      name={`fields.${index}.contactField`}
      label={t('forms.contactField')}
      options={[{ value: '', label: t('forms.noContactField') }, ...options]}
      onSelect={(contactField) => {
        const labels = options.find(({ value }) => value === contactField)?.choiceLabels;
        if (labels?.length) answerOptions.onChange(labels);
      }}
    />
  );
}
