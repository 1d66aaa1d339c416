import { useTranslation } from 'react-i18next';

import { CountBadge } from '../common/CountBadge';
import { usePortalHome } from './usePortalHome';

export default function MessagesBadge() {
  const { t } = useTranslation();
  const count = usePortalHome().data?.unreadMessageCount;
  return <CountBadge count={count} accessibilityLabel={t('portal.newMessages', { count })} />;
}
