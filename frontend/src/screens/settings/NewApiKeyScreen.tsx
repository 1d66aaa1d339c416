import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { STAFF_ROLE_NAMES } from '../../components/settings/options';
import { RoleField } from '../../components/settings/RoleField';
import { SecretScreen } from '../../components/settings/SecretScreen';
import { useAppNavigation } from '../../navigation/routes';
import { type NewApiKey, useApiKeysCreateMutation } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ name: requiredText(80), role: v.picklist(STAFF_ROLE_NAMES) });

type Values = v.InferOutput<typeof schema>;

export default function NewApiKeyScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createKey] = useApiKeysCreateMutation();
  const [createdKey, setCreatedKey] = useState<NewApiKey>();
  const form = useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: { name: '', role: 'member' },
  });

  async function saveKey(values: Values) {
    const apiKey = await createKey({ apiKeyRequest: values }).unwrap();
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
      </Card>
      <RoleField control={form.control} name="role" label={t('settings.members.role')} />
    </FormScreen>
  );
}
