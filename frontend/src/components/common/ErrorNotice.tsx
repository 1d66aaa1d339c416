import { useTranslation } from 'react-i18next';

import type { ApiError } from '../../services/apiError';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: ApiError;
  /** Replaces the error's own message. */
  message?: string;
  onRetry(): void;
}

/** Reports that one part of a screen did not load. `ErrorState` replaces a whole screen. */
export function ErrorNotice({ error, message, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation();
  const isOffline = error.code === 'offline';
  return (
    <Notice
      tone={isOffline ? 'neutral' : 'error'}
      message={message ?? (isOffline ? t('common.notCached') : error.message)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
