import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import type { Meeting, Recording } from '../../services/generated/api';
import { formatElapsed } from '../../utils/meetingTimes';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { PendingRecordingRow } from './PendingRecordingRow';
import { usePendingRecordings } from './usePendingRecordings';

const STATUS_TONES = {
  none: 'neutral',
  processing: 'warning',
  ready: 'violet',
  failed: 'error',
} as const;
const EXCERPT_LENGTH = 200;

function RecordingRow({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, transcriptStatus, durationSeconds, segments, error } = recording;
  return (
    <ListRow
      title={t(`scheduling.statuses.${transcriptStatus}`)}
      subtitle={joinDetails(
        durationSeconds > 0 && formatElapsed(durationSeconds),
        error || segments[0]?.text.slice(0, EXCERPT_LENGTH),
      )}
      subtitleLines={2}
      leading={<IconTile icon="microphone" tone={STATUS_TONES[transcriptStatus]} />}
      hasChevron
      onPress={() => navigation.navigate('Recording', { id })}
    />
  );
}

export function RecordingsSection({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const { items, error, refresh } = usePagedList<Recording>('/recordings', {
    meetingId: meeting.id,
  });
  const pending = usePendingRecordings().filter(
    ({ id, meetingId }) => meetingId === meeting.id && !items.some((item) => item.id === id),
  );
  const loadError = meeting.transcriptStatus === 'none' ? undefined : error;
  if (items.length + pending.length === 0 && !loadError) return null;
  return (
    <Section title={t('scheduling.recording.listTitle')}>
      <Card>
        {loadError && <ErrorState isCompact error={loadError} onRetry={refresh} />}
        {items.map((recording) => (
          <RecordingRow key={recording.id} recording={recording} />
        ))}
        {pending.map((recording) => (
          <PendingRecordingRow key={recording.id} recording={recording} />
        ))}
      </Card>
    </Section>
  );
}
