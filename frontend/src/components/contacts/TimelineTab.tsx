import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { timelineRows } from '../../features/registry';
import type { ContactTabProps } from '../../features/types';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePagedList } from '../../hooks/usePagedList';
import { notesResource } from '../../resources/notes';
import type { TimelineEntry } from '../../services/generated/api';
import { selectEditsById, useAppSelector, type WorkspaceState } from '../../store/workspaceStore';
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

function selectIsUnsent(state: WorkspaceState, recordId: string): boolean {
  return selectEditsById(state).get(recordId)?.[0]?.action === 'create';
}

const renderRow = (entry: TimelineEntry) => <TimelineEntryRow entry={entry} />;

/** Timeline entries for the contact's notes whose creation is still queued. */
function useUnsentNoteEntries(contactId: string): TimelineEntry[] {
  const { user } = useWorkspace();
  const notes = useMergedRecords(notesResource, { contactId }, undefined, 0);
  const unsentNotes = useAppSelector(
    (state) => notes.filter(({ id }) => selectIsUnsent(state, id)),
    shallowEqual,
  );
  return unsentNotes.map(({ id, body, createdAt }) => ({
    id,
    type: 'note.created',
    resource: notesResource.name,
    recordId: id,
    actorName: user.displayName,
    source: 'api',
    data: { excerpt: body },
    createdAt,
  }));
}

export default function TimelineTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const isUnsent = useAppSelector((state) => selectIsUnsent(state, contact.id));
  const unsentEntries = useUnsentNoteEntries(contact.id);
  const options = { tag: 'timeline', skip: isUnsent };
  const list = usePagedList<TimelineEntry>(`/contacts/${contact.id}/timeline`, {}, options);
  // A newer server can record events that this version cannot describe.
  const items = list.items.filter((entry) => entry.type in timelineRows);
  // The server's event can arrive before the response that confirms the note.
  const newEntries = unsentEntries.filter(({ id }) => !items.some((each) => each.recordId === id));
  return (
    <PagedList
      header={header}
      list={{ ...list, items: [...newEntries, ...items] }}
      renderRow={renderRow}
      empty={{
        icon: 'history',
        title: t('contacts.noActivity'),
        message: t('contacts.noActivityMessage'),
      }}
    />
  );
}
