import { useTranslation } from 'react-i18next';

import type { SlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

export default function MergeMenuRow({ contact }: SlotProps['contactMenu']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="call-merge"
      title={t('duplicates.mergeWith')}
      onPress={() => navigation.navigate('MergeSource', { id: contact.id })}
    />
  );
}
