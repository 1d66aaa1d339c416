import { useTranslation } from 'react-i18next';

import { usePipelines } from '../../hooks/usePipelines';
import type { Deal } from '../../services/generated/api';
import { Pill } from '../common/Pill';

export const STATUS_TONES = { open: 'info', won: 'success', lost: 'error' } as const;

/** Names the deal's stage, in the color of its status. */
export function DealStatusPill({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const stages = usePipelines().items.flatMap((pipeline) => pipeline.stages);
  const stageName = stages.find(({ id }) => id === deal.stageId)?.name;
  return (
    <Pill
      tone={STATUS_TONES[deal.status]}
      label={stageName ?? t(`deals.statuses.${deal.status}`)}
    />
  );
}
