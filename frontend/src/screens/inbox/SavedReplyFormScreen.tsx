import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { MergeTextField } from '../../components/mergeFields/MergeTextField';
import { useMergeFields } from '../../components/mergeFields/useMergeFields';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { savedRepliesResource } from '../../resources/savedReplies';
import type { SavedReply } from '../../services/generated/api';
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
        <MergeTextField
          control={form.control}
          name="body"
          mergeFields={mergeFields}
          label={t('inbox.fields.body')}
          multiline
          contentStyle={styles.body}
        />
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
