import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';
import { Pill } from '../common/Pill';
import { formatFileSize } from '../files/fileTypes';
import { SettingsRow } from './SettingsRow';

const WARNING_SHARE = 0.9;

export function StorageRow() {
  const { t } = useTranslation();
  const usage = useCachedQuery(api.endpoints.filesUsageRetrieve, undefined).data;
  const usedShare = usage?.quotaBytes ? usage.usedBytes / usage.quotaBytes : 0;
  const isFull = usedShare >= 1;

  function describeUsage(): string | undefined {
    if (!usage) return undefined;
    const used = formatFileSize(usage.usedBytes);
    return usage.quotaBytes === null
      ? t('settings.storage.used', { used })
      : t('settings.storage.usedOfQuota', { used, quota: formatFileSize(usage.quotaBytes) });
  }

  return (
    <SettingsRow
      icon="database"
      tone="violet"
      title={t('settings.storage.title')}
      subtitle={describeUsage()}
      hasChevron={false}
      trailing={
        usedShare >= WARNING_SHARE && (
          <Pill
            tone={isFull ? 'error' : 'warning'}
            label={t(isFull ? 'settings.storage.full' : 'settings.storage.almostFull')}
          />
        )
      }
    />
  );
}
