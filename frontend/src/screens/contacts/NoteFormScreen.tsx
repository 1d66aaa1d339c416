import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { notesResource } from '../../resources/notes';
import type { Note } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ body: requiredText(20_000) });

function NoteForm({ note, contactId }: { note?: Note; contactId: string }) {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const saveNote = useSaveRecord(notesResource, note);
  const { deleteRecord } = useRecordActions(notesResource);
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { body: note?.body ?? '' },
  });
  return (
    <FormScreen
      title={t(note ? 'contacts.note' : 'contacts.newNote')}
      subtitle={useRecord(contactsResource, contactId).data?.displayName}
      form={form}
      onSubmit={async ({ body }) => {
        await saveNote({ body, contactId }, { authorId: note ? note.authorId : user.id });
      }}
      onDelete={note && (() => deleteRecord(note, t('contacts.noteDeleted')))}
    >
      <Card variant="padded">
        <TextField
          control={form.control}
          name="body"
          label={t('contacts.fields.body')}
          multiline
          autoFocus={!note}
          contentStyle={styles.body}
        />
      </Card>
    </FormScreen>
  );
}

export default function NoteFormScreen() {
  const { t } = useTranslation();
  const { id, contactId = '' } = useRouteParams<'NoteForm'>() ?? {};
  return (
    <RecordFormLoader
      skeleton={<SkeletonForm fieldCounts={[1]} />}
      resource={notesResource}
      id={id}
      title={t('contacts.note')}
    >
      {(note) => <NoteForm note={note} contactId={note?.contactId ?? contactId} />}
    </RecordFormLoader>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
});
