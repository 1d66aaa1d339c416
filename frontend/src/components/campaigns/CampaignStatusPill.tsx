import { useTranslation } from 'react-i18next';

import type { Campaign } from '../../services/generated/api';
import type { Tone } from '../../styles/tokens';
import { Pill } from '../common/Pill';

const TONES: Record<Campaign['status'], Tone> = {
  draft: 'neutral',
  scheduled: 'violet',
  sending: 'info',
  paused: 'warning',
  sent: 'success',
  failed: 'error',
  canceled: 'neutral',
};

export function CampaignStatusPill({ status }: Pick<Campaign, 'status'>) {
  const { t } = useTranslation();
  return <Pill tone={TONES[status]} label={t(`campaigns.statuses.${status}`)} />;
}
