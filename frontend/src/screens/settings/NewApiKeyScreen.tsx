import moment from 'moment';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { STAFF_ROLE_NAMES } from '../../components/settings/options';
import { RoleField } from '../../components/settings/RoleField';
import { SecretScreen } from '../../components/settings/SecretScreen';
import { useAppNavigation } from '../../navigation/routes';
import { type NewApiKey, useApiKeysCreateMutation } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const DAYS_BY_LIFETIME = { month: 30, quarter: 90, year: 365, unlimited: null };
const LIFETIMES = Object.keys(DAYS_BY_LIFETIME) as (keyof typeof DAYS_BY_LIFETIME)[];

const schema = v.object({
  name: requiredText(80),
  role: v.picklist(STAFF_ROLE_NAMES),
  lifetime: v.picklist(LIFETIMES),
});

type Values = v.InferOutput<typeof schema>;

export default function NewApiKeyScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createKey] = useApiKeysCreateMutation();
  const [createdKey, setCreatedKey] = useState<NewApiKey>();
  const form = useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: { name: '', role: 'member', lifetime: 'year' },
  });

  async function saveKey({ lifetime, ...values }: Values) {
    const dayCount = DAYS_BY_LIFETIME[lifetime];
    const expiresAt = dayCount === null ? null : moment().add(dayCount, 'days').toISOString();
    const apiKey = await createKey({ apiKeyRequest: { ...values, expiresAt } }).unwrap();
    return () => setCreatedKey(apiKey);
  }

  if (createdKey) {
    return (
      <SecretScreen
        title={createdKey.name}
        secret={createdKey.key}
        warning={t('settings.apiKeys.shownOnce')}
        help={t('settings.apiKeys.actsAsYou')}
        copyLabel={t('settings.apiKeys.copy')}
        copiedMessage={t('settings.apiKeys.copied')}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <FormScreen
      title={t('settings.apiKeys.newTitle')}
      submitLabel={t('settings.apiKeys.create')}
      form={form}
      onSubmit={saveKey}
    >
      <Card variant="padded">
        <TextField
          control={form.control}
          name="name"
          autoFocus
          label={t('settings.apiKeys.name')}
          help={t('settings.apiKeys.nameHelp')}
        />
        <SelectField
          control={form.control}
          name="lifetime"
          label={t('settings.apiKeys.lifetime')}
          help={t('settings.apiKeys.lifetimeHelp')}
          options={LIFETIMES.map((value) => ({
            value,
            label: t(`settings.apiKeys.lifetimes.${value}`),
          }))}
        />
      </Card>
      <RoleField control={form.control} name="role" label={t('settings.members.role')} />
    </FormScreen>
  );
}
