import { useTranslation } from 'react-i18next';

import type { SlotProps } from '../../features/types';
import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

export function EnrollContactRow({ contact }: SlotProps['contactMenu']) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon="school-outline"
      title={t('courses.enrollContact')}
      onPress={() => navigation.navigate('EnrollmentForm', { contactId: contact.id })}
    />
  );
}
