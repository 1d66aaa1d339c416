import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../hooks/usePagedList';
import { api, type PortalFile } from '../../services/generated/api';
import { PortalFileList } from './PortalFileList';

interface ContactPortalFilesProps {
  contactId: string;
  header: ReactElement;
}

export function ContactPortalFiles({ contactId, header }: ContactPortalFilesProps) {
  const { t } = useTranslation();
  const list = usePagedList<PortalFile>('/portal-files', { contactId });
  const [shareFile] = api.usePortalFilesCreateMutation();
  return (
    <PortalFileList
      {...{ list, header }}
      addLabel={t('portal.hub.shareFile')}
      emptyMessage={t('portal.hub.noFilesMessage')}
      // The file's id doubles as the row's, so a retry cannot share the file twice.
      onUploaded={(id) => shareFile({ portalFileRequest: { id, fileId: id, contactId } }).unwrap()}
    />
  );
}
