import { useTranslation } from 'react-i18next';

import { Sheet } from '../common/Sheet';
import { UploadRow } from './UploadRow';
import type { Upload } from './useUploads';

/** Covers a form until its uploads end, so that it is not saved without them. Closing cancels. */
export function UploadSheet({ uploads }: { uploads: Upload[] }) {
  const { t } = useTranslation();
  const hasFailed = uploads.some((upload) => upload.error);
  return (
    <Sheet
      isVisible={uploads.length > 0}
      title={t(hasFailed ? 'files.uploadFailed' : 'files.uploadTitle')}
      onClose={() => uploads.forEach((upload) => upload.cancel())}
    >
      {uploads.map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
    </Sheet>
  );
}
