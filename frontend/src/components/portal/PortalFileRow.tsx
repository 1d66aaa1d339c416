import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { api, type PortalFile } from '../../services/generated/api';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { MenuRow, MenuSheet } from '../common/MenuSheet';
import { FileRow } from '../files/FileRow';
import { useFileActions } from '../files/useFileActions';

/** A file in a portal, as the team or as the client sees it. */
export function PortalFileRow({ file }: { file: PortalFile }) {
  const { id, name, isFromClient } = file;
  const { t } = useTranslation();
  const isClient = useWorkspace().role === 'client';
  const menu = useDisclosure();
  const { shareFile } = useFileActions();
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
    <>
      <FileRow
        file={file}
        details={joinDetails(formatDay(file.createdAt), origin)}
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
          onPress={() => void shareFile(file, loadUrl)}
        />
        {(!isClient || isFromClient) && (
          <MenuRow
            icon="delete-outline"
            title={t('common.remove')}
            isDestructive
            onPress={() => void runConfirmed(question, () => removeFile({ id }).unwrap())}
          />
        )}
      </MenuSheet>
    </>
  );
}
