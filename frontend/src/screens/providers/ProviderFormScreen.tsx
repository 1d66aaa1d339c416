import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Section } from '../../components/common/Section';
import { FormScreen } from '../../components/form/FormScreen';
import { MailboxLink } from '../../components/providers/MailboxLink';
import { ProviderInput } from '../../components/providers/ProviderInput';
import {
  PROVIDER_KINDS,
  type ProviderKind,
  type ProviderValues,
} from '../../components/providers/providerKinds';
import {
  hasStoredSecret,
  providerSchema,
  toFormValues,
  toRequest,
} from '../../components/providers/providerValues';
import { ServicePresets } from '../../components/providers/ServicePresets';
import { useProviderTest } from '../../components/providers/useProviderTest';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import {
  api,
  type Provider,
  useProvidersCreateMutation,
  useProvidersPartialUpdateMutation,
} from '../../services/generated/api';
import { createResolver } from '../../utils/validation';

function ProviderForm({ kind, provider }: { kind: ProviderKind; provider?: Provider }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [newId] = useState(randomUUID);
  const id = provider?.id ?? newId;
  const [createProvider] = useProvidersCreateMutation();
  const [updateProvider] = useProvidersPartialUpdateMutation();
  const { startTest } = useProviderTest(id);
  const form = useForm<ProviderValues>({
    resolver: createResolver(providerSchema),
    defaultValues: toFormValues(provider),
  });

  async function saveAndTest(values: ProviderValues) {
    const body = toRequest(kind, values);
    const request = provider
      ? updateProvider({ id, patchedProviderRequest: body })
      : createProvider({ providerRequest: { id, ...body } });
    await request.unwrap();
    startTest();
    // Without the provider's screen in the stack, popTo() replaces this one with it.
    return () => navigation.popTo('Provider', { id });
  }

  return (
    <FormScreen
      title={t(`providers.kinds.${kind}.title`)}
      form={form}
      submitLabel={t('providers.saveAndTest')}
      onSubmit={saveAndTest}
    >
      <Notice message={t(`providers.kinds.${kind}.help`)} />
      {kind === 'email' && !provider && <MailboxLink isConnected={false} />}
      <ServicePresets kind={kind} form={form} />
      {PROVIDER_KINDS[kind].sections.map(({ titleKey, fields }) => (
        <Section key={titleKey} title={t(titleKey)}>
          <Card variant="padded">
            {fields.map((field) => (
              <ProviderInput
                key={field.name}
                form={form}
                field={field}
                hasStoredSecret={hasStoredSecret(provider, field)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </FormScreen>
  );
}

export default function ProviderFormScreen() {
  const { t } = useTranslation();
  const { kind: linkedKind } = useRouteParams<'ProviderForm'>();
  // A deep link can name anything.
  const kind = Object.hasOwn(PROVIDER_KINDS, linkedKind) ? linkedKind : 'email';
  const query = useCachedQuery(api.endpoints.providersList, {});
  return (
    <QueryScreen isForm query={query} title={t(`providers.kinds.${kind}.title`)}>
      {({ results }) => {
        const provider = results.find((each) => each.kind === kind);
        return <ProviderForm kind={kind} provider={provider} />;
      }}
    </QueryScreen>
  );
}
