import { useTranslation } from 'react-i18next';

import { BookingPageRow } from '../../components/bookingPages/BookingPageRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { hasRowsOrError } from '../../hooks/usePagedList';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { bookingPagesResource } from '../../resources/bookingPages';
import type { BookingPage } from '../../services/generated/api';

const renderRow = (page: BookingPage) => <BookingPageRow page={page} />;

export default function BookingPagesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordList(bookingPagesResource, {});
  const addPage = () => navigation.navigate('BookingPageForm');
  return (
    <Screen
      title={t('scheduling.page.listTitle')}
      fab={
        hasRowsOrError(list) && {
          label: t('scheduling.page.title'),
          accessibilityLabel: t('scheduling.page.add'),
          onPress: addPage,
        }
      }
    >
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'calendar-cursor',
          title: t('scheduling.page.emptyTitle'),
          message: t('scheduling.page.emptyMessage'),
          action: { label: t('scheduling.page.add'), icon: 'plus', onPress: addPage },
        }}
      />
    </Screen>
  );
}
