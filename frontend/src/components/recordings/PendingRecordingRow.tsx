import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { isTemporary } from '../../services/apiError';
import type { PendingRecording } from '../../store/pendingRecordings';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { useRecordingUploader } from './usePendingRecordings';

export function PendingRecordingRow({ recording }: { recording: PendingRecording }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { uploadRecording, removeRecording } = useRecordingUploader();
  const { progress, error, meetingTitle } = recording;
  const isUploading = progress !== undefined;
  const refusal = error && !isTemporary(error) ? error.message : undefined;
  const status = t(isUploading ? 'scheduling.upload.uploading' : 'scheduling.upload.waiting');

  async function discardRecording(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('scheduling.upload.discardTitle'),
      message: t('scheduling.upload.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await removeRecording(recording);
  }

  return (
    <View style={layout.content}>
      <View style={layout.columns}>
        <IconTile icon="cloud-upload-outline" tone={refusal ? 'error' : 'warning'} />
        <View style={layout.fill}>
          <Text numberOfLines={1}>{t('scheduling.upload.title', { title: meetingTitle })}</Text>
          <Text variant="secondary" color={refusal ? 'error' : 'secondary'}>
            {refusal ?? status}
          </Text>
        </View>
      </View>
      {isUploading && <ProgressBar progress={progress} label={status} />}
      {error && (
        <View style={layout.wrap}>
          <Button
            variant="tonal"
            label={t('common.retry')}
            onPress={() => uploadRecording(recording)}
          />
          <Button
            variant="text"
            tone="error"
            label={t('common.discard')}
            onPress={discardRecording}
          />
        </View>
      )}
    </View>
  );
}
