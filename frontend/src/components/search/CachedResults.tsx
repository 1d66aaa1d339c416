import { useTranslation } from 'react-i18next';

import { useMergedRecords } from '../../hooks/useMergedRecords';
import { contactsResource } from '../../resources/contacts';
import { EmptyState } from '../common/EmptyState';
import { Text } from '../common/Text';
import { ResultGroup } from './ResultGroup';

const MAX_RESULT_COUNT = 30;

/** The offline search, over the contacts that the phone has cached. */
export function CachedResults({ query, onOpen }: { query: string; onOpen(): void }) {
  const { t } = useTranslation();
  const contacts = useMergedRecords(contactsResource, { search: query }, undefined, 0);
  const results = contacts.slice(0, MAX_RESULT_COUNT).map((contact) => ({
    id: contact.id,
    resource: contactsResource.name,
    recordId: contact.id,
    title: contact.displayName,
    subtitle: contact.company === contact.displayName ? '' : contact.company,
    snippet: contact.email,
    time: contact.createdAt,
  }));
  if (results.length === 0) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.noMatches')}
        message={t('home.search.offline')}
      />
    );
  }
  const hasMore = contacts.length > MAX_RESULT_COUNT;
  return (
    <>
      <ResultGroup group={{ type: 'contacts', results, hasMore }} {...{ query, onOpen }} />
      <Text variant="secondary" isCentered>
        {t('home.search.offline')}
      </Text>
    </>
  );
}
