import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { Section } from '../../components/common/Section';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { SkeletonThemeGrid } from '../../components/sites/SkeletonThemeGrid';
import { type ThemeOption, ThemeGrid } from '../../components/sites/ThemeGrid';
import { listTemplateOptions } from '../../components/sites/templateOptions';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { sitesResource } from '../../resources/sites';
import { api, type PageTemplate } from '../../services/generated/api';
import { anyValue, createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ name: requiredText(120), template: anyValue<PageTemplate['id'] | ''>() });

type Values = v.InferOutput<typeof schema>;

export default function NewSiteScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { organization } = useWorkspace();
  const saveSite = useSaveRecord(sitesResource);
  const { data, error, refresh } = useCachedQuery(api.endpoints.pageTemplatesRetrieve, undefined);
  const form = useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: { name: organization.name, template: '' },
  });
  const { field } = useController({ control: form.control, name: 'template' });
  const options: ThemeOption<Values['template']>[] = [
    {
      value: '',
      label: t('sites.blank'),
      description: t('sites.blankSummary'),
      preview: { theme: 'modern', color: organization.brandColor, headline: organization.name },
    },
    ...listTemplateOptions(data?.results ?? []),
  ];

  async function submitSite({ name, template }: Values) {
    const preview = options.find(({ value }) => value === template)?.preview;
    const id = await saveSite({
      name,
      template: template || undefined,
      theme: preview?.theme,
      color: preview?.color,
    });
    return () => navigation.replace('Site', { id });
  }

  return (
    <FormScreen
      title={t('sites.new')}
      form={form}
      submitLabel={t('sites.create')}
      onSubmit={submitSite}
    >
      <Card variant="padded">
        <TextField control={form.control} name="name" kind="name" label={t('sites.fields.name')} />
      </Card>
      <Section title={t('sites.startFrom')}>
        {!data && error && (
          <ErrorNotice error={error} message={t('sites.templatesUnavailable')} onRetry={refresh} />
        )}
        {data || error ? (
          <ThemeGrid options={options} value={field.value} onSelect={field.onChange} />
        ) : (
          <SkeletonThemeGrid />
        )}
      </Section>
    </FormScreen>
  );
}
