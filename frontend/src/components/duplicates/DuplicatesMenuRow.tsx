import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

export default function DuplicatesMenuRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="account-switch-outline"
      title={t('duplicates.title')}
      onPress={() => navigation.navigate('Duplicates')}
    />
  );
}
