import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import type { Meeting } from '../../services/generated/api';
import { spacing } from '../../styles/tokens';
import { formatDateTime, formatTime, getDayOffset } from '../../utils/dates';
import { formatList } from '../../utils/lists';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { JoinButton } from './JoinButton';

interface HomeMeetingRowProps {
  meeting: Meeting;
  /** The row is under the Today heading, so today's start needs no day. */
  isUnderToday?: boolean;
}

export function HomeMeetingRow({ meeting, isUnderToday }: HomeMeetingRowProps) {
  const navigation = useAppNavigation();
  const dayOffset = getDayOffset(meeting.startAt);
  const formatStart = isUnderToday && dayOffset === 0 ? formatTime : formatDateTime;
  const isOnline = meeting.videoUrl !== '' || (meeting.joinUrl !== null && !meeting.location);
  return (
    <ListRow
      title={meeting.title}
      subtitle={
        <SyncStatus recordId={meeting.id}>
          {joinDetails(formatStart(meeting.startAt), formatList(meeting.attendeeNames))}
        </SyncStatus>
      }
      leading={<Icon name="calendar-clock" color="primary" />}
      trailingControl={
        isOnline &&
        dayOffset <= 0 && <JoinButton meeting={meeting} variant="tonal" style={styles.join} />
      }
      onPress={() => navigation.navigate('Meeting', { id: meeting.id })}
    />
  );
}

const styles = StyleSheet.create({
  join: { marginEnd: spacing.md, marginVertical: spacing.sm },
});
