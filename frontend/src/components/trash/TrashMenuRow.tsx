import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

export default function TrashMenuRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="delete-restore"
      title={t('trash.title')}
      onPress={() => navigation.navigate('Trash')}
    />
  );
}
