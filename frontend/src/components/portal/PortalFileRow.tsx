import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { api, type PortalFile } from '../../services/generated/api';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { MenuRow } from '../common/MenuSheet';
import { FileRowWithMenu } from '../files/FileRowWithMenu';

/** A file in a portal, as the team or as the client sees it. */
export function PortalFileRow({ file }: { file: PortalFile }) {
  const { id, name, isFromClient } = file;
  const { t } = useTranslation();
  const isClient = useWorkspace().role === 'client';
  const { runConfirmed } = useConfirmedAction();
  const [fetchFile] =
    api.endpoints[isClient ? 'clientFilesRetrieve' : 'portalFilesRetrieve'].useLazyQuery();
  const [removeFile] =
    api.endpoints[isClient ? 'clientFilesDestroy' : 'portalFilesDestroy'].useMutation();
  const loadUrl = async () => (await fetchFile({ id }).unwrap()).url;
  const origin = isFromClient && t(isClient ? 'portal.fromYou' : 'portal.fromClient');
  const question = {
    title: t('portal.removeTitle', { name }),
    message: t('portal.removeMessage'),
    confirmLabel: t('common.remove'),
  };
  return (
    <FileRowWithMenu
      file={file}
      details={joinDetails(formatDay(file.createdAt), origin)}
      loadUrl={loadUrl}
    >
      {(!isClient || isFromClient) && (
        <MenuRow
          icon="delete-outline"
          title={t('common.remove')}
          isDestructive
          onPress={() => void runConfirmed(question, () => removeFile({ id }).unwrap())}
        />
      )}
    </FileRowWithMenu>
  );
}
