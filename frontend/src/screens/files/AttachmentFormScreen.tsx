import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { QueryScreen } from '../../components/common/QueryScreen';
import { SkeletonForm } from '../../components/common/SkeletonForm';
import { splitExtension } from '../../components/files/fileTypes';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useRecord } from '../../hooks/useRecord';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { attachmentsResource } from '../../resources/attachments';
import type { Attachment } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';

const MAX_NAME_LENGTH = 200;

function AttachmentForm({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const saveAttachment = useSaveRecord(attachmentsResource, attachment);
  // The extension stays, because other apps choose how to open the file by it.
  const [stem, extension] = splitExtension(attachment.name);
  const form = useForm({
    resolver: createResolver(v.object({ name: requiredText(MAX_NAME_LENGTH - extension.length) })),
    defaultValues: { name: stem },
  });
  return (
    <FormScreen
      title={t('files.rename')}
      subtitle={attachment.name}
      form={form}
      onSubmit={async ({ name }) => {
        await saveAttachment({ name: name + extension });
      }}
    >
      <Card variant="padded">
        <TextField control={form.control} name="name" label={t('files.fields.name')} autoFocus />
      </Card>
    </FormScreen>
  );
}

export default function AttachmentFormScreen() {
  const { t } = useTranslation();
  const query = useRecord(attachmentsResource, useRouteParams<'AttachmentForm'>().id);
  return (
    <QueryScreen
      skeleton={<SkeletonForm fieldCounts={[1]} />}
      query={query}
      title={t('files.rename')}
    >
      {(attachment) => <AttachmentForm attachment={attachment} />}
    </QueryScreen>
  );
}
