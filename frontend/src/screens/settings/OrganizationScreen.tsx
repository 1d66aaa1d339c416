import { QueryScreen } from '../../components/common/QueryScreen';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Section } from '../../components/common/Section';
import { ImageField } from '../../components/files/ImageField';
import { CurrencyField } from '../../components/form/CurrencyField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { TimeZoneField } from '../../components/form/TimeZoneField';
import { BrandColorField, COLOR_PATTERN } from '../../components/settings/BrandColorField';
import { LANGUAGE_OPTIONS } from '../../components/settings/options';
import { useSession } from '../../contexts/SessionContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { i18n, type Language } from '../../i18n';
import {
  type Regions,
  api,
  useOrganizationPartialUpdateMutation,
} from '../../services/generated/api';
import { anyValue, createResolver, optionalText, requiredText } from '../../utils/validation';

/** Stands for the current logo, whose file id only its uploader may use. */
const CURRENT_LOGO = 'current';

const schema = v.object({
  name: requiredText(120),
  address: optionalText(500),
  brandColor: v.pipe(
    v.string(),
    v.trim(),
    v.regex(COLOR_PATTERN, () => i18n.t('settings.organization.invalidColor')),
  ),
  logoId: v.nullable(v.string()),
  country: v.string(),
  currency: v.string(),
  timeZone: v.string(),
  locale: anyValue<Language>(),
});

type Values = v.InferOutput<typeof schema>;

function OrganizationForm({ countries }: Pick<Regions, 'countries'>) {
  const { t } = useTranslation();
  const session = useSession();
  const { organization } = useWorkspace();
  const [updateOrganization] = useOrganizationPartialUpdateMutation();

  const { name, address, brandColor, country, currency, timeZone, locale } = organization;
  const form = useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: {
      name,
      address,
      brandColor,
      country,
      currency,
      timeZone,
      locale,
      logoId: organization.logoUrl && CURRENT_LOGO,
    },
  });
  const { control } = form;

  async function saveOrganization(values: Values): Promise<void> {
    const initialValues = form.formState.defaultValues;
    const changes = Object.entries(values).filter(
      ([key, value]) => value !== initialValues?.[key as keyof Values],
    );
    await updateOrganization({
      patchedOrganizationUpdateRequest: Object.fromEntries(changes),
    }).unwrap();
    await session.refreshAccount();
  }

  return (
    <FormScreen title={t('settings.organization.title')} form={form} onSubmit={saveOrganization}>
      <Card variant="padded">
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('settings.organization.name')}
        />
        <TextField
          control={control}
          name="address"
          multiline
          label={t('settings.organization.address')}
          help={t('settings.organization.addressHelp')}
        />
      </Card>
      <Section title={t('settings.organization.brand')}>
        <Card variant="padded">
          <ImageField
            control={control}
            name="logoId"
            imageUrl={organization.logoUrl}
            label={t('settings.organization.logo')}
            help={t('settings.organization.logoHelp')}
          />
          <BrandColorField
            control={control}
            name="brandColor"
            label={t('settings.organization.color')}
            help={t('settings.organization.colorHelp')}
          />
        </Card>
      </Section>
      <Section title={t('settings.organization.region')}>
        <Card variant="padded">
          <SelectField
            control={control}
            name="country"
            label={t('settings.organization.country')}
            options={countries.map((each) => ({ value: each.code, label: each.name }))}
          />
          <CurrencyField
            control={control}
            name="currency"
            label={t('settings.organization.currency')}
            help={t('settings.organization.currencyHelp')}
          />
          <TimeZoneField
            control={control}
            name="timeZone"
            label={t('settings.organization.timeZone')}
          />
          <SelectField
            control={control}
            name="locale"
            label={t('settings.language')}
            help={t('settings.organization.languageHelp')}
            options={LANGUAGE_OPTIONS}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export default function OrganizationScreen() {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.regionsRetrieve, undefined);
  return (
    <QueryScreen isForm query={query} title={t('settings.organization.title')}>
      {({ countries }) => <OrganizationForm countries={countries} />}
    </QueryScreen>
  );
}
