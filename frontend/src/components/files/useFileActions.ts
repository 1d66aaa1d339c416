import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { createApiError } from '../../services/apiError';
import type { RemoteFile } from '../../services/deviceFiles';
import { isViewable } from './fileTypes';

/** Returns a new signed URL, for a file whose `url` may have expired. */
export type UrlLoader = () => Promise<string>;

interface FileActions {
  isRunning: boolean;
  /** Displays the file if the phone can, and otherwise offers it to other apps. */
  openFile(file: RemoteFile, loadUrl?: UrlLoader): Promise<boolean>;
  shareFile(file: RemoteFile, loadUrl?: UrlLoader): Promise<boolean>;
}

export function useFileActions(): FileActions {
  const { t } = useTranslation();
  const { files } = useServices();
  const { store } = useWorkspace();
  const { isRunning, runAction } = useOnlineAction();

  function runWithUrl(action: 'viewFile' | 'shareFile', file: RemoteFile, loadUrl?: UrlLoader) {
    return runAction(async () => {
      if (!store.getState().connection.isOnline) {
        throw createApiError('offline', t('common.offlineError'));
      }
      const url = loadUrl ? await loadUrl() : file.url;
      await files[action]({ ...file, url }).catch(() => {
        throw createApiError('download_failed', t('files.openFailed'));
      });
    });
  }

  return {
    isRunning,
    openFile: (file, loadUrl) =>
      runWithUrl(isViewable(file.contentType) ? 'viewFile' : 'shareFile', file, loadUrl),
    shareFile: (file, loadUrl) => runWithUrl('shareFile', file, loadUrl),
  };
}
