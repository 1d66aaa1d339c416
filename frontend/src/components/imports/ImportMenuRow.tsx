import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

export default function ImportMenuRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="tray-arrow-down"
      title={t('imports.title')}
      onPress={() => navigation.navigate('ImportSource')}
    />
  );
}
