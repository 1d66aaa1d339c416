import { useTranslation } from 'react-i18next';

import { Pill } from '../common/Pill';

const TONES = {
  ok: 'success',
  wouldRun: 'success',
  failed: 'error',
  queued: 'info',
  waiting: 'teal',
  stopped: 'warning',
  skipped: 'neutral',
  pending: 'neutral',
} as const;

export function StatusPill({ status }: { status: keyof typeof TONES }) {
  const { t } = useTranslation();
  return <Pill label={t(`workflows.statuses.${status}`)} tone={TONES[status]} />;
}
