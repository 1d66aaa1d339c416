import { createApiError } from '../../services/apiError';
import { createRecordingUploader, loadRecordings } from '../pendingRecordings';

const PREFIX = 'onefold:1:server:user:organization:';
const RECORDING = {
  id: 'r1',
  meetingId: 'm1',
  meetingTitle: 'Viewing',
  fileKey: 'a.aac',
  durationSeconds: 9,
};

/** Stores a recording and opens a new uploader, as a launch after a crash does. */
async function restartWithRecording() {
  const options = {
    storagePrefix: PREFIX,
    audio: {
      findFile: async () => ({ uri: 'file:///a.aac', name: 'a.aac', contentType: 'audio/aac' }),
      deleteFile: jest.fn(),
    },
    uploadFile: jest.fn(async () => ({ id: 'f1' })),
    createRecording: jest.fn(),
  };
  await createRecordingUploader(options).saveRecording(RECORDING);
  return { ...options, uploader: createRecordingUploader(options) };
}

it('uploads a recording that a crash interrupted', async () => {
  const { uploader, createRecording } = await restartWithRecording();
  await uploader.uploadWaiting();
  expect(createRecording).toHaveBeenCalledWith({
    id: 'r1',
    meetingId: 'm1',
    durationSeconds: 9,
    fileId: 'f1',
  });
  expect(await loadRecordings(PREFIX)).toEqual([]);
});

it('keeps the audio until the server confirms the recording', async () => {
  const { uploader, createRecording, audio } = await restartWithRecording();
  createRecording.mockRejectedValueOnce(createApiError('offline', 'Offline'));
  await uploader.uploadWaiting();
  expect(audio.deleteFile).not.toHaveBeenCalled();
  await uploader.uploadWaiting();
  expect(audio.deleteFile).toHaveBeenCalledWith('a.aac');
});

it('resends a recording after a database outage', async () => {
  const { uploader, createRecording } = await restartWithRecording();
  createRecording.mockRejectedValueOnce(createApiError('database_unavailable', 'Later', 503));
  await uploader.uploadWaiting();
  await uploader.uploadWaiting();
  expect(uploader.getRecordings()).toEqual([]);
});

it('does not resend a refused recording by itself', async () => {
  const { uploader, createRecording } = await restartWithRecording();
  createRecording.mockRejectedValue(createApiError('validation_error', 'No such meeting', 400));
  await uploader.uploadWaiting();
  await uploader.uploadWaiting();
  expect(createRecording).toHaveBeenCalledTimes(1);
});

it('uploads once when two runs overlap', async () => {
  const { uploader, uploadFile } = await restartWithRecording();
  await Promise.all([uploader.uploadWaiting(), uploader.uploadWaiting()]);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});
