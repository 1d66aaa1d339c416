import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { ExportJob } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { formatFileSize } from '../files/fileTypes';
import { useFileActions } from '../files/useFileActions';

interface ExportRowProps {
  job: ExportJob;
}

export function ExportRow({ job }: ExportRowProps) {
  const { t } = useTranslation();
  const { client } = useWorkspace();
  const { shareFile, isRunning } = useFileActions();
  const isReady = job.status === 'ready';

  const archive = {
    url: job.fileUrl ?? '',
    name: job.fileName ?? '',
    contentType: 'application/zip',
  };
  const loadUrl = async () =>
    (await client.get<ExportJob>(`/exports/${job.id}`)).data.fileUrl ?? '';

  return (
    <ListRow
      title={formatDateTime(job.createdAt)}
      subtitle={joinDetails(
        job.error,
        job.sizeBytes !== null && formatFileSize(job.sizeBytes),
        isReady && job.requesterName,
        job.missingFileCount > 0 && t('settings.export.missing', { count: job.missingFileCount }),
      )}
      subtitleLines={0}
      trailing={
        <Pill
          tone={isReady ? 'success' : 'error'}
          label={t(isReady ? 'settings.export.ready' : 'settings.export.failed')}
        />
      }
      trailingControl={
        isReady && (
          <Button
            variant="text"
            label={t('settings.export.download')}
            isLoading={isRunning}
            onPress={() => void shareFile(archive, loadUrl)}
          />
        )
      }
    />
  );
}
