import { ContactRecordList } from '../contacts/ContactRecordList';
import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecordList } from '../../hooks/useRecordList';
import { attachmentsResource } from '../../resources/attachments';
import type { Attachment } from '../../services/generated/api';
import { Card } from '../common/Card';
import { AttachmentRow } from './AttachmentRow';
import { FileSourceSheet } from './FileSourceSheet';
import { UploadRow } from './UploadRow';
import { useAttachmentUploads } from './useAttachmentUploads';

const renderRow = (attachment: Attachment) => <AttachmentRow attachment={attachment} />;

export default function ContactFilesTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const list = useRecordList(attachmentsResource, { contactId: contact.id });
  const { uploads, addFiles } = useAttachmentUploads({ contactId: contact.id });
  const sourceSheet = useDisclosure();

  const listHeader = (
    <>
      {header}
      {uploads.length > 0 && (
        <Card>
          {uploads.map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
        </Card>
      )}
    </>
  );
  return (
    <>
      <ContactRecordList
        {...{ list, renderRow }}
        header={listHeader}
        empty={{ icon: 'paperclip', title: t('files.emptyTitle'), message: t('files.teamOnly') }}
        fab={{
          label: t('files.file'),
          accessibilityLabel: t('files.add'),
          onPress: sourceSheet.open,
        }}
      />
      <FileSourceSheet {...sourceSheet.props} isMultiple onPick={addFiles} />
    </>
  );
}
