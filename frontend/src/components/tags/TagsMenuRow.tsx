import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

export default function TagsMenuRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="tag-multiple-outline"
      title={t('tags.title')}
      onPress={() => navigation.navigate('Tags')}
    />
  );
}
