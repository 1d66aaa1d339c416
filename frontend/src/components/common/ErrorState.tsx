import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type ApiError, isGone } from '../../services/apiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: ApiError;
  isCompact?: boolean;
  onRetry(): void;
}

export function ErrorState({ error, isCompact, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  useAnnouncement(error.message);
  if (isGone(error)) {
    const message = error.status === 403 ? error.message : t('common.goneMessage');
    const content = { title: t('common.goneTitle'), message, isCompact };
    return <EmptyState icon="file-search-outline" tone="neutral" {...content} />;
  }
  const isOffline = error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={isOffline ? error.message : t('common.loadFailed')}
      message={isOffline ? t('common.notCached') : error.message}
      isCompact={isCompact}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
