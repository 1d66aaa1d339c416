import {
  AudioModule,
  AudioQuality,
  createAudioPlayer,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { LocalFile } from './deviceFiles';

/** The meter shows the range from this level to 0 dBFS. */
const SILENCE_DECIBELS = -60;

/** An ADTS stream has no index to finish, so it stays readable if the system ends the app. */
const RECORDING_OPTIONS = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ...Platform.select({
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MEDIUM },
    android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  }),
} as const;

interface RecorderStatus {
  isRecording: boolean;
  seconds: number;
  /** From 0 to 1. */
  level: number;
}

export interface Recorder {
  /** Names the file for findFile() and deleteFile(), also after a restart or an update. */
  fileKey: string;
  continuesWhenLocked: boolean;
  start(maxSeconds: number): void;
  pause(): void;
  resume(): void;
  /** Finishes the file and frees the microphone. */
  stop(): Promise<void>;
  getStatus(): RecorderStatus;
}

export interface PlayerStatus {
  isPlaying: boolean;
  seconds: number;
  hasFailed: boolean;
}

export interface Player {
  /** Plays from `seconds`, or from where it was paused. */
  play(seconds?: number): void;
  pause(): void;
  release(): void;
}

export interface AudioService {
  /** Resolves with whether the app may use the microphone. */
  requestPermission(): Promise<boolean>;
  /** `onEnd` is called when the system or the time limit ends the recording. */
  prepareRecorder(onEnd: () => void): Promise<Recorder>;
  findFile(fileKey: string): Promise<LocalFile | undefined>;
  deleteFile(fileKey: string): Promise<void>;
  createPlayer(url: string, onStatus: (status: PlayerStatus) => void): Player;
}

async function prepareNativeRecorder(
  continuesWhenLocked: boolean,
  onEnd: () => void,
): Promise<Recorder> {
  await setAudioModeAsync({
    allowsRecording: true,
    allowsBackgroundRecording: continuesWhenLocked,
    playsInSilentMode: true,
  });
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
  } catch (error) {
    recorder.release();
    throw error;
  }
  let hasEnded = false;
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    hasEnded = status.isFinished || status.hasError;
    if (hasEnded) onEnd();
  });
  return {
    // The documents directory moves when iOS updates the app, so the key is relative to it.
    fileKey: (recorder.uri ?? '').split('/').slice(-2).join('/'),
    continuesWhenLocked,
    start: (maxSeconds) => recorder.record({ forDuration: maxSeconds }),
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    async stop() {
      subscription.remove();
      if (!hasEnded) await recorder.stop();
      recorder.release();
      await setAudioModeAsync({ allowsRecording: false, allowsBackgroundRecording: false });
    },
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      const level = Math.max(0, 1 - metering / SILENCE_DECIBELS);
      return { isRecording, seconds: durationMillis / 1000, level };
    },
  };
}

export const audioService: AudioService = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  async prepareRecorder(onEnd) {
    try {
      // Android records in the background only while it may show a notification.
      if (Platform.OS === 'android') await requestNotificationPermissionsAsync();
      return await prepareNativeRecorder(true, onEnd);
    } catch {
      return prepareNativeRecorder(false, onEnd);
    }
  },
  async findFile(fileKey) {
    const { exists, size, uri } = new File(Paths.document, fileKey);
    return exists && size > 0
      ? { uri, sizeBytes: size, name: 'recording.aac', contentType: 'audio/aac' }
      : undefined;
  },
  async deleteFile(fileKey) {
    const file = new File(Paths.document, fileKey);
    if (file.exists) file.delete();
  },
  createPlayer(url, onStatus) {
    const player = createAudioPlayer(url);
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({
        isPlaying: status.playing && !status.didJustFinish,
        seconds: status.currentTime,
        hasFailed: Boolean(status.error),
      }),
    );
    void setAudioModeAsync({ playsInSilentMode: true });
    return {
      play(seconds) {
        if (seconds !== undefined) void player.seekTo(seconds);
        player.play();
      },
      pause: () => player.pause(),
      release() {
        subscription.remove();
        player.pause();
        player.remove();
      },
    };
  },
};
