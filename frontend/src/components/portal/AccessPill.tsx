import { useTranslation } from 'react-i18next';

import type { PortalClient } from '../../services/generated/api';
import { Pill } from '../common/Pill';

export function AccessPill({ status }: Pick<PortalClient, 'status'>) {
  const { t } = useTranslation();
  return (
    <Pill label={t(`portal.access.${status}`)} tone={status === 'active' ? 'success' : 'info'} />
  );
}
