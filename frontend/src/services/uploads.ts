import type { AxiosInstance } from 'axios';

import { i18n } from '../i18n';
import { createApiError } from './apiError';
import type { FileService, LocalFile } from './deviceFiles';
import type { File as StoredFile } from './generated/api';

export type { StoredFile };

const MAX_FILE_BYTES = 200 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 60 * 60 * 1000;

export interface UploadOptions {
  /** The endpoint that takes the multipart field `file`. */
  path?: string;
  /** Has the server scale the image down and remove its metadata. */
  isImage?: boolean;
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?(progress: number): void;
}

/** Rejects with an ApiError. */
export async function uploadFile<Result = StoredFile>(
  client: AxiosInstance,
  fileService: FileService,
  file: LocalFile,
  { path = '/files', isImage, signal, onProgress }: UploadOptions = {},
): Promise<Result> {
  if ((file.sizeBytes ?? 0) > MAX_FILE_BYTES) {
    throw createApiError('request_too_large', i18n.t('files.tooLarge'), 413);
  }
  const form = new FormData();
  // React Native percent-encodes the name of a file part, so the real name is a field of its own.
  form.append('name', file.name);
  if (isImage) form.append('isImage', 'true');
  await fileService.appendToForm(form, 'file', file);
  const response = await client.post<Result>(path, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}
