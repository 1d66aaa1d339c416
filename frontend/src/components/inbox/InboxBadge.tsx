import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';
import { CountBadge } from '../common/CountBadge';

export default function InboxBadge() {
  const { t } = useTranslation();
  const count = useCachedQuery(api.endpoints.threadsUnreadCountRetrieve, undefined).data?.count;
  return <CountBadge count={count} accessibilityLabel={t('inbox.unreadCount', { count })} />;
}
