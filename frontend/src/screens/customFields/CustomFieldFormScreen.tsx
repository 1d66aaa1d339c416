import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { CopyRow } from '../../components/common/CopyRow';
import { DetailRow } from '../../components/common/DetailRow';
import { ChoicesEditor } from '../../components/customFields/ChoicesEditor';
import {
  definitionSchema,
  type DefinitionValues,
} from '../../components/customFields/definitionSchema';
import { VALUE_TYPES } from '../../components/customFields/valueTypes';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useRouteParams } from '../../navigation/routes';
import { customFieldsResource } from '../../resources/customFields';
import { api, type CustomField } from '../../services/generated/api';
import { CUSTOM_PREFIX, type RecordType, type ValueType } from '../../utils/customValues';
import { createResolver } from '../../utils/validation';

interface CustomFieldFormProps {
  field?: CustomField;
  recordType: RecordType;
  title: string;
}

function getMergeField({ recordType, key }: CustomField): string {
  return `{{${recordType === 'deal' ? 'deal.' : ''}${CUSTOM_PREFIX}${key}}}`;
}

function CustomFieldForm({ field, recordType, title }: CustomFieldFormProps) {
  const { t } = useTranslation();
  const { runConfirmed } = useConfirmedAction();
  const [createField] = api.useCustomFieldsCreateMutation();
  const [updateField] = api.useCustomFieldsPartialUpdateMutation();
  const [deleteField] = api.useCustomFieldsDestroyMutation();
  const form = useForm<DefinitionValues>({
    resolver: createResolver(definitionSchema),
    defaultValues: field
      ? { ...field, choices: field.choices.filter(({ isArchived }) => !isArchived) }
      : { label: '', valueType: 'text', choices: [{ label: '' }, { label: '' }] },
  });
  const { control } = form;
  const valueType = useWatch({ control, name: 'valueType' });
  const typeOptions = (Object.keys(VALUE_TYPES) as ValueType[]).map((value) => ({
    value,
    label: t(`customFields.types.${value}`),
    description: t(`customFields.typeExamples.${value}`),
    icon: VALUE_TYPES[value].icon,
  }));

  async function submitField(values: DefinitionValues): Promise<void> {
    if (field) await updateField({ id: field.id, patchedCustomFieldRequest: values }).unwrap();
    else await createField({ customFieldRequest: { ...values, recordType } }).unwrap();
  }

  function confirmDeletion({ id, label }: CustomField): Promise<boolean> {
    const question = {
      title: t('common.deleteTitle', { name: label }),
      message: t(`customFields.deleteMessages.${recordType}`),
      confirmLabel: t('common.delete'),
    };
    return runConfirmed(question, () => deleteField({ id }).unwrap(), t('customFields.deleted'));
  }

  return (
    <FormScreen
      title={title}
      subtitle={t(`customFields.recordTypes.${recordType}`)}
      form={form}
      onSubmit={submitField}
      onDelete={field && (() => confirmDeletion(field))}
    >
      <Card variant="padded">
        <TextField
          control={control}
          name="label"
          label={t('customFields.fields.label')}
          autoFocus={!field}
        />
        {!field && (
          <SelectField
            control={control}
            name="valueType"
            label={t('customFields.fields.valueType')}
            help={t('customFields.typeHelp')}
            options={typeOptions}
          />
        )}
      </Card>
      {valueType === 'choice' && <ChoicesEditor control={control} />}
      {field && (
        <Card>
          <DetailRow
            icon={VALUE_TYPES[valueType].icon}
            label={t('customFields.fields.valueType')}
            value={t(`customFields.types.${valueType}`)}
          />
          <CopyRow
            icon="code-braces"
            title={getMergeField(field)}
            subtitle={t(`customFields.mergeFields.${recordType}`)}
            text={getMergeField(field)}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export default function CustomFieldFormScreen() {
  const { t } = useTranslation();
  const params = useRouteParams<'CustomFieldForm'>();
  const title = t(params?.id ? 'customFields.edit' : 'customFields.new');
  const newRecordType = params?.recordType === 'deal' ? 'deal' : 'contact';
  return (
    <RecordFormLoader resource={customFieldsResource} id={params?.id} title={title}>
      {(field) => (
        <CustomFieldForm {...{ field, title }} recordType={field?.recordType ?? newRecordType} />
      )}
    </RecordFormLoader>
  );
}
