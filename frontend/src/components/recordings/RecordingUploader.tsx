import { useEffect } from 'react';

import { useAppSelector } from '../../store/workspaceStore';
import { useRecordingUploader } from './usePendingRecordings';

const RETRY_INTERVAL_MS = 60_000;

/** Uploads waiting recordings when the workspace opens, when it reconnects, and every minute. */
export default function RecordingUploader() {
  const { uploadWaiting } = useRecordingUploader();
  const isOnline = useAppSelector((state) => state.connection.isOnline);
  useEffect(() => {
    if (!isOnline) return;
    void uploadWaiting();
    const timer = setInterval(uploadWaiting, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, uploadWaiting]);
  return null;
}
