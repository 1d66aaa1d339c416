import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/common/Screen';
import { PortalFileList } from '../../components/portal/PortalFileList';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { usePagedList } from '../../hooks/usePagedList';
import { api, type PortalFile } from '../../services/generated/api';

export default function PortalFilesScreen() {
  const { t } = useTranslation();
  const { organization } = useWorkspace();
  const list = usePagedList<PortalFile>('/portal/files', {});
  const [addFile] = api.useClientFilesCreateMutation();
  return (
    <Screen title={t('portal.files')} subtitle={organization.name}>
      <PortalFileList
        list={list}
        addLabel={t('portal.uploadFile')}
        emptyMessage={t('portal.noFilesMessage')}
        onUploaded={(id) => addFile({ clientFileRequest: { id, fileId: id } }).unwrap()}
      />
    </Screen>
  );
}
