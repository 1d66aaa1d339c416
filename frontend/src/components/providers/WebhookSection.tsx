import { useTranslation } from 'react-i18next';

import { useLinkActions } from '../../hooks/useLinkActions';
import type { Provider } from '../../services/generated/api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

interface WebhookSectionProps {
  provider: Provider;
  onEdit(): void;
}

export function WebhookSection({ provider, onEdit }: WebhookSectionProps) {
  const { kind, webhookUrl, hasWebhookSecret } = provider;
  const { t } = useTranslation();
  const { copyLink } = useLinkActions();
  if (!webhookUrl) return null;
  return (
    <Section title={t('providers.webhook.title')}>
      <Card variant="padded">
        <Text variant="secondary">
          {t(kind === 'sms' ? 'providers.webhook.sms' : 'providers.webhook.payments')}
        </Text>
        <Text variant="action" selectable>
          {webhookUrl}
        </Text>
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('providers.webhook.copy')}
          onPress={() => copyLink(webhookUrl)}
        />
      </Card>
      {kind === 'payments' && !hasWebhookSecret && (
        <Notice
          tone="warning"
          message={t('providers.webhook.missingSecret')}
          action={{ label: t('common.add'), onPress: onEdit }}
        />
      )}
    </Section>
  );
}
