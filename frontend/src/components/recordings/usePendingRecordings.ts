import { useSyncExternalStore } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { api } from '../../services/generated/api';
import { uploadFile } from '../../services/uploads';
import type { Services } from '../../services/types';
import { createRecordingUploader, type RecordingUploader } from '../../store/pendingRecordings';
import type { Workspace } from '../../store/workspace';
import type { WorkspaceStore } from '../../store/workspaceStore';

const uploaders = new WeakMap<WorkspaceStore, RecordingUploader>();

function getUploader(services: Services, { store, client, storagePrefix }: Workspace) {
  const uploader =
    uploaders.get(store) ??
    createRecordingUploader({
      storagePrefix,
      audio: services.audio,
      uploadFile: (file, onProgress) => uploadFile(client, services.files, file, { onProgress }),
      createRecording: (recordingRequest) =>
        store.dispatch(api.endpoints.recordingsCreate.initiate({ recordingRequest })).unwrap(),
    });
  uploaders.set(store, uploader);
  return uploader;
}

export function useRecordingUploader(): RecordingUploader {
  return getUploader(useServices(), useWorkspace());
}

export function usePendingRecordings() {
  const { subscribe, getRecordings } = useRecordingUploader();
  return useSyncExternalStore(subscribe, getRecordings);
}
