/** The recordings that are on the phone and that the server has not confirmed. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { type ApiError, isTemporary, toApiError } from '../services/apiError';
import type { AudioService } from '../services/audio';
import type { LocalFile } from '../services/deviceFiles';
import type { RecordingRequestWrite } from '../services/generated/api';
import { getRecordingKey, isRecordingKey } from './storageKeys';
import { createValueStore } from './valueStore';

/** A stored format: later releases must read it. */
export interface StoredRecording {
  id: string;
  meetingId: string;
  meetingTitle: string;
  fileKey: string;
  durationSeconds: number;
}

export interface PendingRecording extends StoredRecording {
  /** From 0 to 1, while it uploads. */
  progress?: number;
  error?: ApiError;
}

interface UploaderOptions {
  storagePrefix: string;
  audio: Pick<AudioService, 'findFile' | 'deleteFile'>;
  uploadFile(file: LocalFile, onProgress: (progress: number) => void): Promise<{ id: string }>;
  createRecording(body: RecordingRequestWrite): Promise<unknown>;
}

export type RecordingUploader = ReturnType<typeof createRecordingUploader>;

export async function loadRecordings(prefix: string): Promise<StoredRecording[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(prefix) && isRecordingKey(key),
  );
  return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => (text ? JSON.parse(text) : []));
}

export function createRecordingUploader(options: UploaderOptions) {
  const { storagePrefix, audio } = options;
  const fileIds = new Map<string, string>();
  const store = createValueStore({ recordings: [] as PendingRecording[] });
  const getRecordings = () => store.getState().recordings;
  const setRecordings = (recordings: PendingRecording[]) => store.updateState({ recordings });

  function setState(id: string, state: Pick<PendingRecording, 'progress' | 'error'>): void {
    const cleared = { progress: undefined, error: undefined };
    setRecordings(
      getRecordings().map((each) => (each.id === id ? { ...each, ...cleared, ...state } : each)),
    );
  }

  const loading = loadRecordings(storagePrefix).then(setRecordings);

  /** Stores a recording as it starts, so that the next launch finds it after a crash. */
  async function saveRecording(recording: StoredRecording): Promise<void> {
    await loading;
    await AsyncStorage.setItem(
      getRecordingKey(storagePrefix, recording.id),
      JSON.stringify(recording),
    );
  }

  async function removeRecording({ id, fileKey }: StoredRecording): Promise<void> {
    await audio.deleteFile(fileKey);
    await AsyncStorage.removeItem(getRecordingKey(storagePrefix, id));
    setRecordings(getRecordings().filter((each) => each.id !== id));
  }

  async function uploadRecording(recording: StoredRecording): Promise<void> {
    const { id, meetingId, durationSeconds } = recording;
    setState(id, { progress: 0 });
    try {
      const file = await audio.findFile(recording.fileKey);
      if (file) {
        const reportProgress = (progress: number) => setState(id, { progress });
        const fileId = fileIds.get(id) ?? (await options.uploadFile(file, reportProgress)).id;
        fileIds.set(id, fileId);
        await options.createRecording({ id, meetingId, durationSeconds, fileId });
      }
      await removeRecording(recording);
    } catch (error) {
      setState(id, { error: toApiError(error) });
    }
  }

  async function uploadWaiting(): Promise<void> {
    await loading;
    const waiting = getRecordings().filter(
      ({ progress, error }) => progress === undefined && (!error || isTemporary(error)),
    );
    await Promise.all(waiting.map(uploadRecording));
  }

  return {
    getRecordings,
    subscribe: store.subscribe,
    saveRecording,
    /** Takes a finished recording, and starts its upload. */
    async submitRecording(recording: StoredRecording): Promise<void> {
      // If this fails, the entry from the start remains, and lacks only the duration.
      await saveRecording(recording).catch(() => undefined);
      setRecordings([...getRecordings(), recording]);
      void uploadRecording(recording);
    },
    uploadRecording,
    uploadWaiting,
    removeRecording,
  };
}
