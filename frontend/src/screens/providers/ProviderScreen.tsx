import { SkeletonSections } from '../../components/common/SkeletonSections';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { MailboxLink } from '../../components/providers/MailboxLink';
import { PROVIDER_KINDS } from '../../components/providers/providerKinds';
import { ProviderSettings } from '../../components/providers/ProviderSettings';
import { ProviderStatusPill } from '../../components/providers/ProviderStatusPill';
import { useProviderTest } from '../../components/providers/useProviderTest';
import { WebhookSection } from '../../components/providers/WebhookSection';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { api, type Provider, useProvidersDestroyMutation } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDateTime } from '../../utils/dates';

interface ProviderDetailProps {
  provider: Provider;
  onRefresh(): Promise<unknown>;
}

function ProviderDetail({ provider, onRefresh }: ProviderDetailProps) {
  const { id, kind, status, checkedAt } = provider;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runConfirmed } = useConfirmedAction();
  const [deleteProvider] = useProvidersDestroyMutation();
  const test = useProviderTest(id);
  const { icon, tone } = PROVIDER_KINDS[kind];
  const openForm = () => navigation.navigate('ProviderForm', { kind });

  async function removeProvider(): Promise<void> {
    const question = {
      title: t('providers.removeTitle'),
      message: t(`providers.kinds.${kind}.removal`),
      confirmLabel: t('common.remove'),
    };
    const sendDeletion = () => deleteProvider({ id }).unwrap();
    if (await runConfirmed(question, sendDeletion, t('providers.removed'))) navigation.goBack();
  }

  function renderOutcome() {
    if (test.isRunning) return <Notice icon="progress-clock" message={t('providers.testing')} />;
    const message = test.error?.message ?? (status === 'refused' && t('providers.refused'));
    if (message) {
      return (
        <Notice
          tone="error"
          message={message}
          action={{ label: t('common.edit'), onPress: openForm }}
        />
      );
    }
    return (
      test.hasPassed && (
        <Notice tone="success" icon="check-circle-outline" message={t('providers.testPassed')} />
      )
    );
  }

  return (
    <Screen
      title={t(`providers.kinds.${kind}.title`)}
      actions={[
        { icon: 'pencil-outline', label: t('providers.edit'), onPress: openForm },
        { icon: 'delete-outline', label: t('providers.remove'), onPress: removeProvider },
      ]}
      footer={
        <Button
          icon="connection"
          label={t('providers.test')}
          isLoading={test.isRunning}
          style={layout.fill}
          onPress={test.startTest}
        />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <Card>
          <ListRow
            leading={<IconTile icon={icon} tone={tone} />}
            title={provider.provider}
            subtitle={
              checkedAt
                ? t('providers.statusSince', { time: formatDateTime(checkedAt) })
                : t('providers.notChecked')
            }
            subtitleLines={0}
            trailing={<ProviderStatusPill status={status} />}
          />
        </Card>
        {renderOutcome()}
        {kind === 'email' && <MailboxLink isConnected />}
        <WebhookSection provider={provider} onEdit={openForm} />
        <ProviderSettings provider={provider} />
      </ScrollContent>
    </Screen>
  );
}

export default function ProviderScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'Provider'>();
  const query = useCachedQuery(api.endpoints.providersRetrieve, { id });
  return (
    <QueryScreen
      skeleton={<SkeletonSections summaryRowCount={1} rowCounts={[2, 2]} />}
      query={query}
      title={t('providers.title')}
    >
      {(provider) => <ProviderDetail provider={provider} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
