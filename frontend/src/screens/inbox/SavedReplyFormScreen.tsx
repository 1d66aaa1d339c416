import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { useMergeFields } from '../../components/campaigns/useMergeFields';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { InsertionChips } from '../../components/richText/InsertionChips';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { savedRepliesResource } from '../../resources/savedReplies';
import type { SavedReply } from '../../services/generated/api';
import { appendText } from '../../utils/messages';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ title: requiredText(100), body: requiredText(20_000) });

function SavedReplyForm({ reply }: { reply?: SavedReply }) {
  const { t } = useTranslation();
  const saveReply = useSaveRecord(savedRepliesResource, reply);
  const { deleteRecord } = useRecordActions(savedRepliesResource);
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { title: reply?.title ?? '', body: reply?.body ?? '' },
  });
  const mergeFields = useMergeFields();
  const appendField = (text: string) =>
    form.setValue('body', appendText(form.getValues('body'), text), { shouldDirty: true });
  return (
    <FormScreen
      title={t(reply ? 'inbox.savedReplies.edit' : 'inbox.savedReplies.add')}
      form={form}
      onSubmit={async (values) => void (await saveReply(values))}
      onDelete={reply && (() => deleteRecord(reply, t('inbox.savedReplies.deleted')))}
    >
      <Card variant="padded">
        <TextField
          control={form.control}
          name="title"
          label={t('inbox.fields.title')}
          autoFocus={!reply}
        />
        <TextField
          control={form.control}
          name="body"
          label={t('inbox.fields.body')}
          multiline
          contentStyle={styles.body}
        />
        <InsertionChips insertions={mergeFields} onInsert={appendField} />
      </Card>
    </FormScreen>
  );
}

export default function SavedReplyFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'SavedReplyForm'>()?.id;
  return (
    <RecordFormLoader resource={savedRepliesResource} id={id} title={t('inbox.savedReplies.edit')}>
      {(reply) => <SavedReplyForm reply={reply} />}
    </RecordFormLoader>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 160 },
});
