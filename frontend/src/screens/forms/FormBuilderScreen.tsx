import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { SkeletonSteps } from '../../components/common/SkeletonSteps';
import { TagsField } from '../../components/contacts/TagsField';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberField } from '../../components/form/MemberField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { builderSchema, type BuilderValues } from '../../components/forms/builderSchema';
import { FieldsEditor } from '../../components/forms/FieldsEditor';
import { createContactFields } from '../../components/forms/fieldTypes';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { formsResource } from '../../resources/forms';
import type { Form } from '../../services/generated/api';
import { createResolver } from '../../utils/validation';

function FormBuilder({ record, title }: { record?: Form; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useWorkspace();
  const returnsOnSave = useRouteParams<'FormBuilder'>()?.returnsOnSave;
  const saveForm = useSaveRecord(formsResource, record);
  const form = useForm<BuilderValues>({
    resolver: createResolver(builderSchema),
    defaultValues: record ?? {
      ...formsResource.defaults,
      fields: createContactFields(t),
      ownerId: user.id,
    },
  });
  const bindField = (name: keyof BuilderValues) => ({
    control: form.control,
    name,
    label: t(`forms.fields.${name}`),
  });

  async function submitForm(values: BuilderValues) {
    const id = await saveForm(values);
    return record || returnsOnSave ? undefined : () => navigation.replace('Form', { id });
  }

  return (
    <FormScreen title={title} form={form} onSubmit={submitForm}>
      <Card variant="padded">
        <TextField {...bindField('name')} autoFocus={!record} />
        <TextField {...bindField('description')} multiline />
      </Card>
      <FieldsEditor control={form.control} />
      <Section title={t('forms.sending')}>
        <Card variant="padded">
          <TextField {...bindField('submitLabel')} placeholder={t('forms.defaultSubmitLabel')} />
          <TextField {...bindField('successMessage')} multiline />
          <TextField {...bindField('redirectUrl')} kind="url" help={t('forms.redirectHelp')} />
        </Card>
      </Section>
      <Section title={t('forms.leads')}>
        <Card variant="padded">
          <MemberField {...bindField('ownerId')} help={t('forms.ownerHelp')} />
          <TagsField {...bindField('tags')} />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function FormBuilderScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'FormBuilder'>()?.id;
  const title = t(id ? 'forms.edit' : 'forms.new');
  return (
    <RecordFormLoader
      skeleton={
        <Skeleton>
          <SkeletonForm fieldCounts={[2]} />
          <SkeletonSteps stepCount={3} />
        </Skeleton>
      }
      resource={formsResource}
      id={id}
      title={title}
    >
      {(record) => <FormBuilder record={record} title={title} />}
    </RecordFormLoader>
  );
}
