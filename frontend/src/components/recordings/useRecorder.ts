import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { Recorder } from '../../services/audio';
import type { Meeting } from '../../services/generated/api';
import type { StoredRecording } from '../../store/pendingRecordings';
import { useRecordingUploader } from './usePendingRecordings';

const MAX_SECONDS = 3 * 3600;
const STATUS_INTERVAL_MS = 120;
export const LEVEL_COUNT = 36;

type Phase = 'idle' | 'denied' | 'starting' | 'active' | 'finished';

interface ActiveRecording {
  recorder: Recorder;
  recording: StoredRecording;
}

/** Records `meeting`. However the recording ends, its audio goes to the uploader. */
export function useRecorder(meeting: Meeting) {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { store } = useWorkspace();
  const { showMessage } = useFeedback();
  const uploader = useRecordingUploader();
  const active = useRef<ActiveRecording>(undefined);
  const isMounted = useRef(true);
  const [phase, setPhase] = useState<Phase>('idle');
  const [continuesWhenLocked, setContinuesWhenLocked] = useState(true);
  const [status, setStatus] = useState({ isRecording: true, seconds: 0, levels: [] as number[] });

  async function finishRecording(): Promise<void> {
    if (!active.current) return;
    const { recorder, recording } = active.current;
    active.current = undefined;
    // The stream that is already written stays readable if stopping fails.
    await recorder.stop().catch(() => undefined);
    await uploader.submitRecording(recording);
    setPhase('finished');
  }

  async function openRecorder(): Promise<void> {
    const recorder = await audio.prepareRecorder(finishRecording);
    const recording = {
      id: randomUUID(),
      meetingId: meeting.id,
      meetingTitle: meeting.title,
      fileKey: recorder.fileKey,
      durationSeconds: 0,
    };
    try {
      await uploader.saveRecording(recording);
      if (!isMounted.current) throw new Error('The screen closed before the recorder was ready.');
      recorder.start(MAX_SECONDS);
    } catch (error) {
      await Promise.allSettled([recorder.stop(), uploader.removeRecording(recording)]);
      throw error;
    }
    active.current = { recorder, recording };
    setContinuesWhenLocked(recorder.continuesWhenLocked);
  }

  async function startRecording(): Promise<void> {
    const { isOnline, subscriptionStatus } = store.getState().connection;
    if (!isOnline) return showMessage(t('common.offlineError'));
    if (subscriptionStatus !== 'active') return showMessage(t('common.subscriptionInactive'));
    setPhase('starting');
    try {
      if (!(await audio.requestPermission())) return setPhase('denied');
      await openRecorder();
      setPhase('active');
    } catch {
      showMessage(t('scheduling.recorder.failed'));
      setPhase('idle');
    }
  }

  function readStatus(): void {
    if (!active.current) return;
    const { recorder, recording } = active.current;
    const { isRecording, seconds, level } = recorder.getStatus();
    recording.durationSeconds = Math.max(recording.durationSeconds, Math.round(seconds));
    setStatus(({ levels }) => ({
      isRecording,
      seconds,
      levels: isRecording ? [...levels, level].slice(-LEVEL_COUNT) : levels,
    }));
    if (seconds >= MAX_SECONDS) void finishRecording();
  }

  function togglePause(): void {
    active.current?.recorder[status.isRecording ? 'pause' : 'resume']();
    readStatus();
  }

  const onInterval = useEffectEvent(readStatus);
  const onUnmount = useEffectEvent(finishRecording);
  useEffect(() => {
    isMounted.current = true;
    const timer = setInterval(() => onInterval(), STATUS_INTERVAL_MS);
    return () => {
      isMounted.current = false;
      clearInterval(timer);
      void onUnmount();
    };
  }, []);

  return { ...status, phase, continuesWhenLocked, startRecording, togglePause, finishRecording };
}
