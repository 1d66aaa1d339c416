import { useTranslation } from 'react-i18next';

import type { Contract } from '../../services/generated/api';
import { Pill } from '../common/Pill';

export const CONTRACT_TONES = { sent: 'warning', signed: 'success', withdrawn: 'neutral' } as const;

export function ContractStatusPill({ status }: Pick<Contract, 'status'>) {
  const { t } = useTranslation();
  return <Pill label={t(`portal.statuses.${status}`)} tone={CONTRACT_TONES[status]} />;
}
