import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { dealsResource } from '../../resources/deals';
import { Fab } from '../common/Fab';
import { PagedList } from '../common/PagedList';
import { renderDealRow } from './DealRow';

export default function ContactDealsTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordList(dealsResource, { contactId: contact.id });
  const label = t('deals.add');
  const onPress = () => navigation.navigate('DealForm', { contactId: contact.id });
  const action = { label, icon: 'plus', onPress } as const;
  return (
    <>
      <PagedList
        header={header}
        list={list}
        renderRow={renderDealRow}
        empty={{ icon: 'view-column-outline', title: t('deals.none'), action }}
      />
      {list.items.length > 0 && (
        <Fab label={t('deals.deal')} accessibilityLabel={label} onPress={onPress} />
      )}
    </>
  );
}
