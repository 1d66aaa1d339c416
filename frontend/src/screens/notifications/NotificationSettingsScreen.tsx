import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SkeletonList } from '../../components/common/SkeletonList';
import { Text } from '../../components/common/Text';
import { PhoneAlertsSection } from '../../components/notifications/PhoneAlertsSection';
import { PreferenceRow } from '../../components/notifications/PreferenceRow';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const { data, error, refresh } = useCachedQuery(
    api.endpoints.notificationPreferencesRetrieve,
    undefined,
  );
  return (
    <Screen title={t('notifications.settings')}>
      <ScrollContent onRefresh={refresh}>
        <PhoneAlertsSection />
        <Section title={t('notifications.kindsSection', { organization: organization.name })}>
          {data ? (
            <Card>
              {data.results.map((preference) => (
                <PreferenceRow key={preference.kind} preference={preference} onSaved={refresh} />
              ))}
            </Card>
          ) : error ? (
            <ErrorState isCompact error={error} onRetry={refresh} />
          ) : (
            <SkeletonList rowCount={6} />
          )}
          <Text variant="secondary">{t('notifications.channelsHint')}</Text>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
