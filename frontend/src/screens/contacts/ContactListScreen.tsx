import { useTranslation } from 'react-i18next';

import { ContactBrowser } from '../../components/contacts/ContactBrowser';
import { useRouteParams } from '../../navigation/routes';

/** The contacts behind a figure, such as one bar of a report. */
export default function ContactListScreen() {
  const { t } = useTranslation();
  const params = useRouteParams<'ContactList'>();
  // A deep link can carry only strings, so it opens every contact.
  const { title, filters } =
    typeof params?.filters === 'object' ? params : { title: t('contacts.all'), filters: {} };
  return (
    <ContactBrowser
      title={title}
      filters={filters}
      empty={{
        icon: 'account-multiple-outline',
        tone: 'neutral',
        title: t('common.noMatches'),
        message: t('reports.noRecordsMessage'),
      }}
    />
  );
}
