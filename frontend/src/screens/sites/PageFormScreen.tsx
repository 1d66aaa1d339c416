import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { ImageField } from '../../components/files/ImageField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { pagesResource } from '../../resources/pages';
import type { Page } from '../../services/generated/api';
import { createResolver, optionalId, optionalText, requiredText } from '../../utils/validation';

const MAX_NAVIGATION_LABEL_LENGTH = 30;

const schema = v.object({
  title: requiredText(120),
  path: optionalText(100),
  isInNavigation: v.boolean(),
  navigationLabel: optionalText(MAX_NAVIGATION_LABEL_LENGTH),
  description: optionalText(300),
  socialImageId: optionalId,
});

type Values = v.InferOutput<typeof schema>;

interface PageFormProps {
  page: Page | undefined;
  siteId: string;
  title: string;
}

function PageForm({ page, siteId, title }: PageFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const savePage = useSaveRecord(pagesResource, page);
  const form = useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: {
      ...(page ?? pagesResource.defaults),
      isInNavigation: page?.navigationLabel !== '',
    },
  });
  const { control } = form;
  const showsNavigationLabel = useWatch({ control, name: 'isInNavigation' });
  const bindField = (name: keyof Values) => ({ control, name, label: t(`sites.fields.${name}`) });

  async function submitPage({ isInNavigation, ...values }: Values) {
    const label =
      values.navigationLabel ||
      Array.from(values.title).slice(0, MAX_NAVIGATION_LABEL_LENGTH).join('');
    const body = {
      ...values,
      siteId,
      path: values.path || undefined,
      navigationLabel: isInNavigation ? label : '',
    };
    const id = await savePage(body, { hasUnpublishedChanges: page?.published ?? false });
    return page ? undefined : () => navigation.replace('PageEditor', { id });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={page ? undefined : t('sites.createPage')}
      onSubmit={submitPage}
    >
      <Card variant="padded">
        <TextField {...bindField('title')} autoFocus={!page} />
        <TextField
          {...bindField('path')}
          kind="url"
          help={t(page ? 'sites.pathHelp' : 'sites.newPathHelp')}
        />
        <SwitchField {...bindField('isInNavigation')} />
        {showsNavigationLabel && (
          <TextField {...bindField('navigationLabel')} help={t('sites.navigationLabelHelp')} />
        )}
      </Card>
      <Section title={t('sites.searchAndSharing')}>
        <Card variant="padded">
          <TextField {...bindField('description')} help={t('sites.descriptionHelp')} multiline />
          <ImageField {...bindField('socialImageId')} imageUrl={page?.socialImageUrl} />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function PageFormScreen() {
  const { t } = useTranslation();
  const { id, siteId } = useRouteParams<'PageForm'>();
  const title = t(id ? 'sites.pageSettings' : 'sites.newPage');
  return (
    <RecordFormLoader resource={pagesResource} id={id} title={title}>
      {(page) => <PageForm {...{ page, siteId, title }} />}
    </RecordFormLoader>
  );
}
