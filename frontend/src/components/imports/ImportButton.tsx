import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../common/Button';

export default function ImportButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="text"
      icon="tray-arrow-down"
      label={t('imports.title')}
      onPress={() => navigation.navigate('ImportSource')}
    />
  );
}
