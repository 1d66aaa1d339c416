import { useTranslation } from 'react-i18next';

import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { attachmentsResource } from '../../resources/attachments';
import { type Attachment, api } from '../../services/generated/api';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { MenuRow } from '../common/MenuSheet';
import { FileRowWithMenu } from './FileRowWithMenu';

export function AttachmentRow({ attachment }: { attachment: Attachment }) {
  const { id, uploaderName, createdAt } = attachment;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deleteRecord } = useRecordActions(attachmentsResource);
  const [fetchAttachment] = api.endpoints.attachmentsRetrieve.useLazyQuery();
  const loadUrl = async () => (await fetchAttachment({ id }).unwrap()).url;
  return (
    <FileRowWithMenu
      file={attachment}
      details={joinDetails(formatDay(createdAt), uploaderName)}
      loadUrl={loadUrl}
    >
      <MenuRow
        icon="pencil-outline"
        title={t('files.rename')}
        onPress={() => navigation.navigate('AttachmentForm', { id })}
      />
      <MenuRow
        icon="delete-outline"
        title={t('common.delete')}
        isDestructive
        onPress={() => void deleteRecord(attachment, t('files.deleted'))}
      />
    </FileRowWithMenu>
  );
}
