import { useTranslation } from 'react-i18next';

import { timelineRows } from '../../features/registry';
import type { ContactTabProps } from '../../features/types';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePagedList } from '../../hooks/usePagedList';
import type { TimelineEntry } from '../../services/generated/api';
import { selectEditsById, useAppSelector } from '../../store/workspaceStore';
import { formatTimestamp } from '../../utils/dates';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { Text } from '../common/Text';

function TimelineEntryRow({ entry }: { entry: TimelineEntry }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const row = timelineRows[entry.type]?.(entry, t);
  if (!row) return null;
  const { resource, recordId } = row.target ?? entry;
  return (
    <ListRow
      title={row.title}
      subtitle={row.subtitle}
      subtitleLines={2}
      leading={<IconTile icon={row.icon} tone={row.tone} />}
      trailing={<Text variant="secondary">{formatTimestamp(entry.createdAt)}</Text>}
      onPress={resource === 'contacts' ? undefined : getOpenHandler(resource, recordId)}
    />
  );
}

const renderRow = (entry: TimelineEntry) => <TimelineEntryRow entry={entry} />;

export default function TimelineTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const isUnsent = useAppSelector(
    (state) => selectEditsById(state).get(contact.id)?.[0]?.action === 'create',
  );
  const options = { tag: 'timeline', skip: isUnsent };
  const list = usePagedList<TimelineEntry>(`/contacts/${contact.id}/timeline`, {}, options);
  // A newer server can record events that this version cannot describe.
  const items = list.items.filter((entry) => entry.type in timelineRows);
  return (
    <PagedList
      header={header}
      list={{ ...list, items }}
      renderRow={renderRow}
      empty={{ icon: 'history', title: t('contacts.noActivity') }}
    />
  );
}
