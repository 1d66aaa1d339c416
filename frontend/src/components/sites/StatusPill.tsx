import { useTranslation } from 'react-i18next';

import type { Page, Site } from '../../services/generated/api';
import { Pill } from '../common/Pill';

const TONES = { live: 'success', edited: 'warning', draft: 'neutral', offline: 'error' } as const;

type Status = keyof typeof TONES;

export function getSiteStatus({ published, publishedPageCount }: Site): Status {
  if (!published) return 'offline';
  return publishedPageCount > 0 ? 'live' : 'draft';
}

export function getPageStatus({ published, hasUnpublishedChanges }: Page): Status {
  if (!published) return 'draft';
  return hasUnpublishedChanges ? 'edited' : 'live';
}

export function StatusPill({ status }: { status: Status }) {
  const { t } = useTranslation();
  return <Pill label={t(`sites.statuses.${status}`)} tone={TONES[status]} />;
}
