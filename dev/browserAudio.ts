/** Records with the browser's microphone, and keeps the files in Cache Storage. */
import { type AudioService, audioService, type Recorder } from '../frontend/src/services/audio';

const openCache = () => caches.open('recordings');
const openMicrophone = () => navigator.mediaDevices.getUserMedia({ audio: true });
const closeMicrophone = (stream: MediaStream) =>
  stream.getTracks().forEach((track) => track.stop());

async function prepareRecorder(): Promise<Recorder> {
  const stream = await openMicrophone();
  const recorder = new MediaRecorder(stream);
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const fileKey = `/recordings/${crypto.randomUUID()}`;
  return {
    fileKey,
    continuesWhenLocked: true,
    start: () => recorder.start(),
    // The context's clock stands still while it is suspended, so it is the recording's timer.
    pause() {
      recorder.pause();
      void context.suspend();
    },
    resume() {
      recorder.resume();
      void context.resume();
    },
    async stop() {
      const audio = await new Promise<Blob>((resolve) => {
        recorder.ondataavailable = (event) => resolve(event.data);
        recorder.stop();
      });
      closeMicrophone(stream);
      await context.close();
      await (await openCache()).put(fileKey, new Response(audio));
    },
    getStatus() {
      analyser.getFloatTimeDomainData(samples);
      const level = Math.sqrt(Math.max(0, ...samples));
      return { isRecording: recorder.state === 'recording', seconds: context.currentTime, level };
    },
  };
}

export const browserAudio: AudioService = {
  ...audioService,
  requestPermission: () =>
    openMicrophone()
      .then(closeMicrophone)
      .then(
        () => true,
        () => false,
      ),
  prepareRecorder,
  async findFile(fileKey) {
    const audio = await (await (await openCache()).match(fileKey))?.blob();
    const details = { name: 'recording.webm', contentType: 'audio/webm' };
    return audio && { ...details, uri: URL.createObjectURL(audio) };
  },
  deleteFile: async (fileKey) => void (await (await openCache()).delete(fileKey)),
};
