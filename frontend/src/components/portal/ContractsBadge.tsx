import { useTranslation } from 'react-i18next';

import { CountBadge } from '../common/CountBadge';
import { usePortalHome } from './usePortalHome';

export default function ContractsBadge() {
  const { t } = useTranslation();
  const count = usePortalHome().data?.unsignedContracts.length;
  return <CountBadge count={count} accessibilityLabel={t('portal.toSignCount', { count })} />;
}
