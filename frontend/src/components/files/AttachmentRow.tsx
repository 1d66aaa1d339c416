import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { attachmentsResource } from '../../resources/attachments';
import { type Attachment, api } from '../../services/generated/api';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { FileRow } from './FileRow';
import { useFileActions } from './useFileActions';

export function AttachmentRow({ attachment }: { attachment: Attachment }) {
  const { id, name, uploaderName, createdAt } = attachment;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const { shareFile } = useFileActions();
  const { deleteRecord } = useRecordActions(attachmentsResource);
  const [fetchAttachment] = api.endpoints.attachmentsRetrieve.useLazyQuery();
  const loadUrl = async () => (await fetchAttachment({ id }).unwrap()).url;
  return (
    <>
      <FileRow
        file={attachment}
        details={joinDetails(formatDay(createdAt), uploaderName)}
        loadUrl={loadUrl}
        trailingControl={
          <IconButton
            icon="dots-vertical"
            label={t('common.actionsFor', { name })}
            onPress={menu.open}
          />
        }
      />
      <MenuSheet {...menu.props} title={name}>
        <MenuRow
          icon="share-variant-outline"
          title={t('files.share')}
          onPress={() => void shareFile(attachment, loadUrl)}
        />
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
      </MenuSheet>
    </>
  );
}
