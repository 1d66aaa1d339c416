import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { PortalClient } from '../../services/generated/api';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { AccessPill } from './AccessPill';

export function PortalClientRow({ client }: { client: PortalClient }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = client.unsignedCount;
  return (
    <ListRow
      title={client.name}
      subtitle={count > 0 ? t('portal.toSignCount', { count }) : client.email}
      leading={<Avatar name={client.name} />}
      trailing={<AccessPill status={client.status} />}
      onPress={() => navigation.navigate('ContactPortal', { id: client.contactId })}
    />
  );
}
