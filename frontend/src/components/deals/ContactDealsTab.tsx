import { ContactRecordList } from '../contacts/ContactRecordList';
import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { dealsResource } from '../../resources/deals';
import { renderDealRow } from './DealRow';

export default function ContactDealsTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordList(dealsResource, { contactId: contact.id });
  const onPress = () => navigation.navigate('DealForm', { contactId: contact.id });
  return (
    <ContactRecordList
      {...{ header, list }}
      renderRow={renderDealRow}
      empty={{
        icon: 'view-column-outline',
        title: t('deals.none'),
        message: t('deals.noneMessage'),
      }}
      fab={{ label: t('deals.deal'), accessibilityLabel: t('deals.add'), onPress }}
    />
  );
}
