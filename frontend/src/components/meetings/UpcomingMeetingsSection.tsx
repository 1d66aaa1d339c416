import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import type { HomeSlotProps } from '../../features/types';
import { useMergedRecords } from '../../hooks/useMergedRecords';
import { formatList } from '../../utils/lists';
import { usePendingRecordings } from '../recordings/usePendingRecordings';
import { useAppNavigation } from '../../navigation/routes';
import { meetingsResource } from '../../resources/meetings';
import type { Meeting } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { formatDateTime, getDayOffset } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SyncStatus } from '../common/SyncStatus';
import { PendingRecordingRow } from '../recordings/PendingRecordingRow';
import { JoinButton } from './JoinButton';

const MAX_ROW_COUNT = 3;

function MeetingRow({ meeting }: { meeting: Meeting }) {
  const navigation = useAppNavigation();
  const isOnline = meeting.videoUrl !== '' || (meeting.joinUrl !== null && !meeting.location);
  const isJoinable = isOnline && getDayOffset(meeting.startAt) <= 0;
  return (
    <ListRow
      title={meeting.title}
      subtitle={
        <SyncStatus recordId={meeting.id}>
          {joinDetails(formatDateTime(meeting.startAt), formatList(meeting.attendeeNames))}
        </SyncStatus>
      }
      leading={<Icon name="calendar-clock" color="primary" />}
      trailingControl={
        isJoinable && <JoinButton meeting={meeting} variant="tonal" style={styles.join} />
      }
      onPress={() => navigation.navigate('Meeting', { id: meeting.id })}
    />
  );
}

export default function UpcomingMeetingsSection({ home, requestedAt }: HomeSlotProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = {
    hostId: useWorkspace().user.id,
    status: 'scheduled',
    endsAfter: moment().startOf('minute').toISOString(),
  } as const;
  const serverMeetings = home.upcomingMeetings ?? undefined;
  const meetings = useMergedRecords(meetingsResource, params, serverMeetings, requestedAt);
  const recordings = usePendingRecordings();
  const openCalendar = () => navigation.navigate('Calendar');
  return (
    <Section
      title={t('scheduling.home.title')}
      action={{ label: t('scheduling.calendar.title'), onPress: openCalendar }}
    >
      <Card>
        {recordings.map((recording) => (
          <PendingRecordingRow key={recording.id} recording={recording} />
        ))}
        {meetings.slice(0, MAX_ROW_COUNT).map((meeting) => (
          <MeetingRow key={meeting.id} meeting={meeting} />
        ))}
        {meetings.length === 0 && (
          <ListRow
            title={t('scheduling.home.empty')}
            subtitle={t('scheduling.meeting.add')}
            leading={<IconTile icon="calendar-blank" />}
            trailing={<Icon name="plus" color="primary" />}
            onPress={() => navigation.navigate('MeetingForm')}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ join: { marginEnd: spacing.md, marginVertical: spacing.sm } });
