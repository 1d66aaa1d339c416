import { useTranslation } from 'react-i18next';

import type { Provider } from '../../services/generated/api';
import { Pill } from '../common/Pill';

const STYLES = {
  untested: { tone: 'neutral' },
  working: { tone: 'success', icon: 'check' },
  refused: { tone: 'error', icon: 'alert-circle-outline' },
  failed: { tone: 'warning', icon: 'alert-outline' },
} as const;

export function ProviderStatusPill({ status }: Pick<Provider, 'status'>) {
  const { t } = useTranslation();
  return <Pill label={t(`providers.statuses.${status}`)} {...STYLES[status]} />;
}
