import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useMembers } from '../../hooks/useMembers';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { notesResource } from '../../resources/notes';
import type { Note } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Fab } from '../common/Fab';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { SyncStatus } from '../common/SyncStatus';

function NoteRow({ note }: { note: Note }) {
  const navigation = useAppNavigation();
  const details = joinDetails(useMembers().getName(note.authorId), formatDateTime(note.createdAt));
  return (
    <ListRow
      title={note.body}
      titleLines={8}
      subtitle={<SyncStatus recordId={note.id}>{details}</SyncStatus>}
      onPress={() => navigation.navigate('NoteForm', { id: note.id })}
    />
  );
}

const renderRow = (note: Note) => <NoteRow note={note} />;

export default function NotesTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useRecordList(notesResource, { contactId: contact.id });
  const label = t('contacts.addNote');
  const onPress = () => navigation.navigate('NoteForm', { contactId: contact.id });
  const action = { label, icon: 'plus', onPress } as const;
  return (
    <>
      <PagedList
        {...{ header, list, renderRow }}
        empty={{ icon: 'note-text-outline', title: t('contacts.noNotes'), action }}
      />
      {list.items.length > 0 && (
        <Fab label={t('contacts.note')} accessibilityLabel={label} onPress={onPress} />
      )}
    </>
  );
}
