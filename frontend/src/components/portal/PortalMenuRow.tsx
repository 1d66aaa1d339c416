import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { Contact } from '../../services/generated/api';
import { MenuRow } from '../common/MenuSheet';

export default function PortalMenuRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="folder-account-outline"
      title={t('portal.title')}
      onPress={() => navigation.navigate('ContactPortal', { id: contact.id })}
    />
  );
}
