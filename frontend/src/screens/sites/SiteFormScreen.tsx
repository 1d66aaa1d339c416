import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { ImageField } from '../../components/files/ImageField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { BrandColorField, COLOR_PATTERN } from '../../components/settings/BrandColorField';
import { SkeletonThemeGrid } from '../../components/sites/SkeletonThemeGrid';
import { ThemeGrid } from '../../components/sites/ThemeGrid';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { i18n } from '../../i18n';
import { useRouteParams } from '../../navigation/routes';
import { sitesResource } from '../../resources/sites';
import type { Site } from '../../services/generated/api';
import { createResolver, optionalId, optionalText, requiredText } from '../../utils/validation';

const THEMES: Site['theme'][] = ['modern', 'editorial', 'bold', 'friendly'];
const FONTS: Site['font'][] = ['theme', 'sans', 'serif', 'rounded'];

const schema = v.object({
  name: requiredText(120),
  // It is empty until the server has named a site that was created offline.
  slug: v.pipe(
    optionalText(60),
    v.toLowerCase(),
    v.regex(/^([a-z\d]+(-[a-z\d]+)*)?$/, () => i18n.t('sites.invalidSlug')),
  ),
  theme: v.picklist(THEMES),
  font: v.picklist(FONTS),
  color: v.pipe(
    v.string(),
    v.trim(),
    v.regex(COLOR_PATTERN, () => i18n.t('sites.invalidColor')),
  ),
  logoId: optionalId,
  footerText: optionalText(500),
});

type Values = v.InferOutput<typeof schema>;

function SiteForm({ site }: { site: Site }) {
  const { t } = useTranslation();
  const saveSite = useSaveRecord(sitesResource, site);
  const form = useForm<Values>({ resolver: createResolver(schema), defaultValues: site });
  const { control } = form;
  const [name, font, typedColor] = useWatch({ control, name: ['name', 'font', 'color'] });
  const { field: themeField } = useController({ control, name: 'theme' });
  const color = COLOR_PATTERN.test(typedColor) ? typedColor : site.color;
  const bindField = (fieldName: keyof Values) => ({
    control,
    name: fieldName,
    label: t(`sites.fields.${fieldName}`),
  });

  async function submitSite(values: Values): Promise<void> {
    await saveSite({ ...values, slug: values.slug || undefined });
  }

  return (
    <FormScreen
      title={t('sites.design')}
      subtitle={site.publishedPageCount > 0 ? t('sites.appliesOnSave') : undefined}
      form={form}
      onSubmit={submitSite}
    >
      <ThemeGrid
        options={THEMES.map((theme) => ({
          value: theme,
          label: t(`sites.themes.${theme}`),
          preview: { theme, color, font, headline: name },
        }))}
        value={themeField.value}
        onSelect={themeField.onChange}
      />
      <Card variant="padded">
        <BrandColorField {...bindField('color')} />
        <SelectField
          {...bindField('font')}
          options={FONTS.map((value) => ({ value, label: t(`sites.fonts.${value}`) }))}
        />
        <ImageField {...bindField('logoId')} imageUrl={site.logoUrl} />
      </Card>
      <Section title={t('sites.details')}>
        <Card variant="padded">
          <TextField {...bindField('name')} kind="name" />
          <TextField {...bindField('slug')} kind="url" help={t('sites.slugHelp')} />
          <TextField {...bindField('footerText')} multiline />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function SiteFormScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'SiteForm'>();
  return (
    <RecordFormLoader
      skeleton={
        <Skeleton>
          <SkeletonThemeGrid />
          <SkeletonForm fieldCounts={[3]} />
        </Skeleton>
      }
      resource={sitesResource}
      id={id}
      title={t('sites.design')}
    >
      {(site) => site && <SiteForm site={site} />}
    </RecordFormLoader>
  );
}
