import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { threadsResource } from '../../resources/threads';
import { api, type Thread } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const schema = v.object({ subject: requiredText(80) });

function ChannelForm({ thread }: { thread?: Thread }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveThread = useSaveRecord(threadsResource, thread);
  const [createThread] = api.useThreadsCreateMutation();
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: { subject: thread?.subject ?? '' },
  });
  return (
    <FormScreen
      title={t(thread ? 'inbox.renameChannel' : 'inbox.new.channel')}
      form={form}
      onSubmit={async ({ subject }) => {
        if (thread) return void (await saveThread({ subject }));
        const { id } = await createThread({
          threadInputRequest: { channel: 'chat', subject },
        }).unwrap();
        return () => navigation.replace('Thread', { id });
      }}
    >
      <Card variant="padded">
        <TextField
          control={form.control}
          name="subject"
          label={t('inbox.fields.subject')}
          help={t('inbox.new.channelHelp')}
          autoCapitalize="none"
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}

export default function ChannelFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'ChannelForm'>()?.id;
  return (
    <RecordFormLoader
      skeleton={<SkeletonForm fieldCounts={[1]} />}
      resource={threadsResource}
      id={id}
      title={t('inbox.renameChannel')}
    >
      {(thread) => <ChannelForm thread={thread} />}
    </RecordFormLoader>
  );
}
