import { useTranslation } from 'react-i18next';

import type { SlotProps } from '../../features/types';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecordList } from '../../hooks/useRecordList';
import { attachmentsResource } from '../../resources/attachments';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SectionError } from '../common/SectionError';
import { AttachmentRow } from './AttachmentRow';
import { FileSourceSheet } from './FileSourceSheet';
import { UploadRow } from './UploadRow';
import { useAttachmentUploads } from './useAttachmentUploads';

export default function DealFilesSection({ deal }: SlotProps['dealSection']) {
  const { t } = useTranslation();
  const list = useRecordList(attachmentsResource, { dealId: deal.id, limit: 200 });
  const { uploads, addFiles } = useAttachmentUploads({ dealId: deal.id });
  const sourceSheet = useDisclosure();
  return (
    <Section title={t('files.title')}>
      <SectionError lists={[list]} />
      <Card>
        {list.items.map((attachment) => (
          <AttachmentRow key={attachment.id} attachment={attachment} />
        ))}
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
        <ListRow
          icon="plus"
          title={t('files.add')}
          titleColor="primary"
          onPress={sourceSheet.open}
        />
      </Card>
      <FileSourceSheet {...sourceSheet.props} isMultiple onPick={addFiles} />
    </Section>
  );
}
