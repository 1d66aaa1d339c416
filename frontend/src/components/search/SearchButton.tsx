import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { IconButton } from '../common/IconButton';

export default function SearchButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="magnify"
      label={t('common.search')}
      color="onAppBar"
      onPress={() => navigation.navigate('Search')}
    />
  );
}
