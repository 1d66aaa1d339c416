import { useTranslation } from 'react-i18next';

import type { HomeSlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { formatNumber } from '../../utils/money';
import { KpiCard } from '../common/KpiCard';

export default function UnreadKpi({ home }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <KpiCard
      icon="inbox"
      tone="info"
      value={formatNumber(home.unreadThreadCount ?? 0)}
      label={t('inbox.unread')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' })}
    />
  );
}
