import { useTranslation } from 'react-i18next';

import type { WebhookWithSecret } from '../../services/generated/api';
import { SecretScreen } from '../settings/SecretScreen';

interface WebhookSecretProps {
  webhook: WebhookWithSecret;
  onDone(): void;
}

export function WebhookSecret({ webhook, onDone }: WebhookSecretProps) {
  const { t } = useTranslation();
  return (
    <SecretScreen
      title={webhook.name}
      secret={webhook.secret}
      warning={t('webhooks.secret.shownOnce')}
      help={t('webhooks.secret.help')}
      copyLabel={t('webhooks.secret.copy')}
      copiedMessage={t('common.copied')}
      onDone={onDone}
    />
  );
}
