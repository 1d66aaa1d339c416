import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { type ApiKey, useApiKeysDestroyMutation } from '../../services/generated/api';
import { formatDate, formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface ApiKeyRowProps {
  apiKey: ApiKey;
}

export function ApiKeyRow({ apiKey }: ApiKeyRowProps) {
  const { t } = useTranslation();
  const [destroyKey] = useApiKeysDestroyMutation();
  const { runConfirmed, isRunning } = useConfirmedAction();
  const { id, name, prefix, role, creatorName, lastUsedAt, expiresAt } = apiKey;

  const revokeKey = () =>
    runConfirmed(
      {
        title: t('settings.apiKeys.revokeTitle', { name }),
        message: t('settings.apiKeys.revokeMessage'),
        confirmLabel: t('settings.apiKeys.revoke'),
      },
      () => destroyKey({ id }).unwrap(),
      t('settings.apiKeys.revoked'),
    );

  const usage = lastUsedAt
    ? t('settings.apiKeys.lastUsed', { time: formatDateTime(lastUsedAt) })
    : t('settings.apiKeys.neverUsed');
  const hasExpired = expiresAt !== null && moment(expiresAt).isBefore();
  const expiry = expiresAt
    ? t(hasExpired ? 'settings.apiKeys.expired' : 'settings.apiKeys.expires', {
        date: formatDate(expiresAt),
      })
    : t('settings.apiKeys.neverExpires');
  const lines = [
    joinDetails(`${prefix}…`, t(`common.roles.${role}`)),
    joinDetails(creatorName, usage),
    expiry,
  ];
  return (
    <ListRow
      title={name}
      subtitle={lines.join('\n')}
      subtitleLines={0}
      leading={
        <IconTile icon={hasExpired ? 'key-remove' : 'key'} tone={hasExpired ? 'error' : 'teal'} />
      }
      trailingControl={
        <IconButton
          icon="delete-outline"
          label={t('settings.apiKeys.revokeNamed', { name })}
          disabled={isRunning}
          onPress={() => void revokeKey()}
        />
      }
    />
  );
}
