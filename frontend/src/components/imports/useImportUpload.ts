import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalFile } from '../../services/deviceFiles';
import type { RecordType } from '../../utils/customValues';
import { type Upload, useUploads } from '../files/useUploads';
import { getImportRoute, type ImportJob } from './importData';

const MAX_FILE_BYTES = 50 * 1024 * 1024;

interface ImportUpload {
  uploads: Upload[];
  /** Uploads the file that `getFile` gives, if any, and opens its review. */
  uploadFile(getFile: () => Promise<LocalFile | undefined>): Promise<void>;
}

export function useImportUpload(recordType: RecordType): ImportUpload {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage, showError } = useFeedback();
  const { uploads, addFiles } = useUploads<ImportJob>({
    path: `/${recordType}-imports`,
    onUploaded: (job) => navigation.navigate(getImportRoute(job), { id: job.id }),
  });
  return {
    uploads,
    async uploadFile(getFile) {
      const file = await getFile().catch(showError);
      if (!file) return;
      if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) showMessage(t('imports.tooLarge'));
      else addFiles([file]);
    },
  };
}
