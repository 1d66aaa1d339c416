import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAiSettings } from '../../components/assistant/useAiSettings';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PermissionDenied } from '../../components/common/PermissionDenied';
import { Pill } from '../../components/common/Pill';
import { Screen } from '../../components/common/Screen';
import { SkeletonText } from '../../components/common/SkeletonText';
import { Text } from '../../components/common/Text';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { LevelMeter } from '../../components/recordings/LevelMeter';
import { NoTranscriptNotice } from '../../components/recordings/NoTranscriptNotice';
import { useRecorder } from '../../components/recordings/useRecorder';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { meetingsResource } from '../../resources/meetings';
import type { Meeting } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatElapsed } from '../../utils/meetingTimes';

function MeetingRecorder({ meeting, title }: { meeting: Meeting; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const recorder = useRecorder(meeting);
  const { phase, isRecording, startRecording, finishRecording } = recorder;
  const isActive = phase === 'active' || phase === 'finished';
  const isBeforeStart = phase === 'idle' || phase === 'starting';
  const canTranscribe = useAiSettings().data?.canTranscribe !== false;

  usePreventRemove(phase === 'active', async () => {
    const isConfirmed = await confirm({
      title: t('scheduling.recorder.leaveTitle'),
      confirmLabel: t('scheduling.recorder.finish'),
      cancelLabel: t('scheduling.recorder.keepRecording'),
    });
    if (isConfirmed) await finishRecording();
  });
  useEffect(() => {
    if (phase === 'finished') navigation.popTo('Meeting', { id: meeting.id });
  }, [phase, navigation, meeting.id]);

  const startButton = (
    <Button
      icon="microphone-outline"
      label={t('scheduling.recorder.start')}
      isLoading={phase === 'starting'}
      style={layout.fill}
      onPress={startRecording}
    />
  );
  const controls = (
    <>
      <Button
        variant="outlined"
        icon={isRecording ? 'pause' : 'microphone-outline'}
        label={t(isRecording ? 'scheduling.recorder.pause' : 'scheduling.recorder.resume')}
        style={layout.fill}
        onPress={recorder.togglePause}
      />
      <Button
        icon="stop"
        label={t('scheduling.recorder.finish')}
        style={layout.fill}
        onPress={finishRecording}
      />
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={meeting.title}
      footer={isBeforeStart ? startButton : isActive && controls}
    >
      {isBeforeStart && !canTranscribe && <NoTranscriptNotice />}
      <ScrollView contentContainerStyle={[styles.content, isActive && styles.activeContent]}>
        {phase === 'denied' && (
          <PermissionDenied
            icon="microphone-off"
            title={t('scheduling.recorder.deniedTitle')}
            message={t('scheduling.recorder.deniedMessage')}
          >
            <Button variant="text" label={t('common.retry')} onPress={startRecording} />
          </PermissionDenied>
        )}
        {isBeforeStart && (
          <EmptyState
            icon="account-voice"
            title={t('scheduling.recorder.consentTitle')}
            message={t(
              canTranscribe
                ? 'scheduling.recorder.consentMessage'
                : 'scheduling.recorder.consentMessageWithoutAi',
            )}
          />
        )}
        {isActive && (
          <>
            <Pill
              tone={isRecording ? 'error' : 'neutral'}
              icon={isRecording ? 'record-circle' : 'pause'}
              label={t(
                isRecording ? 'scheduling.recorder.recording' : 'scheduling.recorder.paused',
              )}
            />
            <Text role="timer" maxFontSizeMultiplier={1.2} style={styles.timer}>
              {formatElapsed(recorder.seconds)}
            </Text>
            <LevelMeter levels={recorder.levels} isActive={isRecording} />
            <Text color={recorder.continuesWhenLocked ? 'secondary' : 'warning'} isCentered>
              {t(
                recorder.continuesWhenLocked
                  ? 'scheduling.recorder.canLock'
                  : 'scheduling.recorder.cannotLock',
              )}
            </Text>
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

export default function RecorderScreen() {
  const title = useTranslation().t('scheduling.recorder.record');
  const { meetingId } = useRouteParams<'Recorder'>();
  return (
    <RecordFormLoader
      skeleton={<SkeletonText paragraphCount={1} />}
      resource={meetingsResource}
      id={meetingId}
      title={title}
    >
      {(meeting) => meeting && <MeetingRecorder meeting={meeting} title={title} />}
    </RecordFormLoader>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  activeContent: { alignItems: 'center', padding: spacing.xl, gap: spacing.xl },
  timer: { fontSize: 64, lineHeight: 72, fontWeight: '300', fontVariant: ['tabular-nums'] },
});
