import { formatPhone } from '../../utils/text';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonList } from '../../components/common/SkeletonList';
import { Text } from '../../components/common/Text';
import { PROVIDER_KINDS, type ProviderKind } from '../../components/providers/providerKinds';
import { ProviderStatusPill } from '../../components/providers/ProviderStatusPill';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useAppNavigation } from '../../navigation/routes';
import { api, type Provider } from '../../services/generated/api';

const KINDS = Object.keys(PROVIDER_KINDS) as ProviderKind[];

function ProviderRow({ kind, provider }: { kind: ProviderKind; provider?: Provider }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, tone } = PROVIDER_KINDS[kind];
  const rowProps = {
    title: t(`providers.kinds.${kind}.title`),
    leading: <IconTile icon={icon} tone={tone} />,
  };
  if (!provider) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t(`providers.kinds.${kind}.purpose`)}
        subtitleLines={0}
        trailing={
          <Text variant="action" color="primary">
            {t('providers.setUp')}
          </Text>
        }
        onPress={() => navigation.navigate('ProviderForm', { kind })}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={
        formatPhone(provider.fromAddress ?? '') ||
        provider.chatModel ||
        provider.bucketName ||
        provider.provider
      }
      trailing={<ProviderStatusPill status={provider.status} />}
      onPress={() => navigation.navigate('Provider', { id: provider.id })}
    />
  );
}

export default function ProvidersScreen() {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.providersList, {});
  return (
    <QueryScreen
      skeleton={<SkeletonList rowCount={4} />}
      query={query}
      title={t('providers.title')}
    >
      {({ results }) => (
        <Screen title={t('providers.title')}>
          <ScrollContent onRefresh={query.refresh}>
            {results.some(({ status }) => status === 'refused') && (
              <Notice tone="error" message={t('providers.someRefused')} />
            )}
            <Card>
              {KINDS.map((kind) => (
                <ProviderRow
                  key={kind}
                  kind={kind}
                  provider={results.find((provider) => provider.kind === kind)}
                />
              ))}
            </Card>
            <Notice tone="neutral" icon="shield-lock-outline" message={t('providers.privacy')} />
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
