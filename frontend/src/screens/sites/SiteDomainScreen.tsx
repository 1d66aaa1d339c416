import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CopyRow } from '../../components/common/CopyRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Section } from '../../components/common/Section';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../navigation/routes';
import { sitesResource } from '../../resources/sites';
import {
  type Site,
  useSitesPartialUpdateMutation,
  useSitesVerifyDomainCreateMutation,
} from '../../services/generated/api';
import { createResolver, optionalText } from '../../utils/validation';

const schema = v.object({ customDomain: optionalText(300) });

function DomainForm({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { isRunning, runAction } = useOnlineAction();
  const [updateSite] = useSitesPartialUpdateMutation();
  const [verifyDomain] = useSitesVerifyDomainCreateMutation();
  const { id, customDomain, domainVerified } = site;
  const form = useForm({ resolver: createResolver(schema), defaultValues: { customDomain } });

  async function submitDomain(values: v.InferOutput<typeof schema>) {
    const saved = await updateSite({ id, patchedSiteRequest: values }).unwrap();
    const hasNewRecords = saved.customDomain !== '' && saved.customDomain !== customDomain;
    // The new domain remounts this form, which then shows its DNS records.
    return hasNewRecords ? () => undefined : undefined;
  }

  return (
    <FormScreen
      title={t('sites.fields.customDomain')}
      subtitle={site.name}
      form={form}
      onSubmit={submitDomain}
    >
      <Card variant="padded">
        <TextField
          control={form.control}
          name="customDomain"
          kind="url"
          label={t('sites.domain')}
          help={t('sites.domainHelp')}
        />
      </Card>
      {customDomain !== '' && (
        <Notice
          tone={domainVerified ? 'success' : 'info'}
          message={t(domainVerified ? 'sites.domainVerified' : 'sites.domainSteps')}
        />
      )}
      {site.dnsRecords.map(({ type, name, value }) => (
        <Section key={type} title={t('sites.dnsRecord', { type })}>
          <Card>
            <CopyRow title={name} titleLines={0} subtitle={t('sites.dnsName')} text={name} />
            <CopyRow title={value} titleLines={0} subtitle={t('sites.dnsValue')} text={value} />
          </Card>
        </Section>
      ))}
      {customDomain !== '' && !domainVerified && (
        <Button
          variant="tonal"
          icon="shield-check-outline"
          label={t('sites.verify')}
          isLoading={isRunning}
          onPress={() => runAction(() => verifyDomain({ id }).unwrap())}
        />
      )}
    </FormScreen>
  );
}

export default function SiteDomainScreen() {
  const { t } = useTranslation();
  const query = useRecord(sitesResource, useRouteParams<'SiteDomain'>().id);
  return (
    <QueryScreen
      skeleton={<SkeletonForm fieldCounts={[1]} />}
      query={query}
      title={t('sites.fields.customDomain')}
    >
      {(site) => <DomainForm key={site.customDomain} site={site} />}
    </QueryScreen>
  );
}
