import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { type ApiError, toApiError } from '../../services/apiError';
import type { LocalFile } from '../../services/deviceFiles';
import { type StoredFile, uploadFile, type UploadOptions } from '../../services/uploads';

export interface Upload {
  id: string;
  file: LocalFile;
  progress: number;
  error?: ApiError;
  retry(): void;
  cancel(): void;
}

interface UploadsOptions<Result> extends Pick<UploadOptions, 'path' | 'isImage'> {
  /** Links the stored file to its record. If it rejects, Retry repeats only this step. */
  onUploaded(result: Result): unknown;
}

interface Uploads {
  /** The uploads that are running or have failed. */
  uploads: Upload[];
  addFiles(files: LocalFile[]): void;
}

/** An upload continues after its screen closes, and a failure then shows as a message. */
export function useUploads<Result = StoredFile>(options: UploadsOptions<Result>): Uploads {
  const { client } = useWorkspace();
  const { files: fileService } = useServices();
  const { showError } = useFeedback();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const latestOptions = useRef(options);
  const isMounted = useRef(false);
  useEffect(() => {
    latestOptions.current = options;
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  });

  function startUpload(file: LocalFile): void {
    const id = randomUUID();
    const controller = new AbortController();
    const { signal } = controller;
    let result: Result | undefined;

    const updateUpload = (changes: Partial<Upload>) =>
      setUploads((all) => all.map((each) => (each.id === id ? { ...each, ...changes } : each)));
    const removeUpload = () => setUploads((all) => all.filter((each) => each.id !== id));

    async function runUpload(): Promise<void> {
      updateUpload({ progress: 0, error: undefined });
      try {
        const { path, isImage } = latestOptions.current;
        const onProgress = (progress: number) => updateUpload({ progress });
        const uploadOptions = { path, isImage, signal, onProgress };
        result ??= await uploadFile<Result>(client, fileService, file, uploadOptions);
        await latestOptions.current.onUploaded(result);
        removeUpload();
      } catch (cause) {
        if (signal.aborted) return;
        if (isMounted.current) updateUpload({ error: toApiError(cause) });
        else showError(cause);
      }
    }

    function cancelUpload(): void {
      controller.abort();
      removeUpload();
    }

    const upload = { id, file, progress: 0, retry: () => void runUpload(), cancel: cancelUpload };
    setUploads((all) => [...all, upload]);
    void runUpload();
  }

  return { uploads, addFiles: (files) => files.forEach(startUpload) };
}
