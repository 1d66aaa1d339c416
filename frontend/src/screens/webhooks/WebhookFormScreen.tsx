import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { ALL_EVENTS } from '../../components/webhooks/eventNames';
import { EventTypesField } from '../../components/webhooks/EventTypesField';
import { WebhookSecret } from '../../components/webhooks/WebhookSecret';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import {
  api,
  useWebhooksCreateMutation,
  useWebhooksPartialUpdateMutation,
  type Webhook,
  type WebhookWithSecret,
} from '../../services/generated/api';
import { getWebUrl } from '../../utils/links';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({
  name: requiredText(120),
  url: requiredText(2000),
  hasAllEvents: v.boolean(),
  eventTypes: v.array(v.string()),
});

type Values = v.InferOutput<typeof schema>;

function WebhookForm({ webhook }: { webhook?: Webhook }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [createWebhook] = useWebhooksCreateMutation();
  const [updateWebhook] = useWebhooksPartialUpdateMutation();
  const [created, setCreated] = useState<WebhookWithSecret>();
  const storedTypes = webhook?.eventTypes ?? [];
  const form = useForm<Values>({
    resolver: createResolver(schema),
    defaultValues: {
      name: webhook?.name ?? '',
      url: webhook?.url ?? '',
      hasAllEvents: storedTypes.includes(ALL_EVENTS),
      eventTypes: storedTypes.filter((type) => type !== ALL_EVENTS),
    },
  });
  const { control } = form;
  const hasAllEvents = useWatch({ control, name: 'hasAllEvents' });

  async function saveWebhook(values: Values) {
    const eventTypes = values.hasAllEvents ? [ALL_EVENTS] : values.eventTypes;
    const request = { name: values.name, url: getWebUrl(values.url), eventTypes };
    if (webhook) {
      await updateWebhook({ id: webhook.id, patchedWebhookRequest: request }).unwrap();
      return undefined;
    }
    const response = await createWebhook({ webhookRequest: request }).unwrap();
    return () => setCreated(response);
  }

  if (created) {
    const openWebhook = () => navigation.replace('Webhook', { id: created.id });
    return <WebhookSecret webhook={created} onDone={openWebhook} />;
  }
  return (
    <FormScreen
      title={webhook ? t('webhooks.edit') : t('webhooks.new')}
      submitLabel={webhook ? undefined : t('webhooks.create')}
      form={form}
      onSubmit={saveWebhook}
    >
      <Card variant="padded">
        <TextField
          control={control}
          name="name"
          autoFocus={!webhook}
          label={t('webhooks.name')}
          help={t('webhooks.nameHelp')}
        />
        <TextField
          control={control}
          name="url"
          kind="url"
          label={t('webhooks.url')}
          help={t('webhooks.urlHelp')}
        />
      </Card>
      <Card variant="padded">
        <SwitchField control={control} name="hasAllEvents" label={t('webhooks.sendAllEvents')} />
        {!hasAllEvents && (
          <EventTypesField
            control={control}
            name="eventTypes"
            label={t('webhooks.events')}
            help={t('webhooks.eventsHelp')}
          />
        )}
      </Card>
    </FormScreen>
  );
}

function StoredWebhookForm({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.webhooksRetrieve, { id });
  return (
    <QueryScreen isForm query={query} title={t('webhooks.edit')}>
      {(webhook) => <WebhookForm webhook={webhook} />}
    </QueryScreen>
  );
}

export default function WebhookFormScreen() {
  const id = useRouteParams<'WebhookForm'>()?.id;
  return id ? <StoredWebhookForm id={id} /> : <WebhookForm />;
}
