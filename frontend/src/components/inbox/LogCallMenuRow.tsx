import { useTranslation } from 'react-i18next';

import type { SlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

export default function LogCallMenuRow({ contact }: SlotProps['contactMenu']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="phone-log-outline"
      title={t('inbox.calls.log')}
      onPress={() => navigation.navigate('CallForm', { contactId: contact.id })}
    />
  );
}
