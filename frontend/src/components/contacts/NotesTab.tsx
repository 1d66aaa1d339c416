import { ContactRecordList } from './ContactRecordList';
import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useMembers } from '../../hooks/useMembers';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { notesResource } from '../../resources/notes';
import type { Note } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../common/ListRow';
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
  const onPress = () => navigation.navigate('NoteForm', { contactId: contact.id });
  return (
    <ContactRecordList
      {...{ header, list, renderRow }}
      empty={{
        icon: 'note-text-outline',
        title: t('contacts.noNotes'),
        message: t('contacts.noNotesMessage'),
      }}
      fab={{ label: t('contacts.note'), accessibilityLabel: t('contacts.addNote'), onPress }}
    />
  );
}
