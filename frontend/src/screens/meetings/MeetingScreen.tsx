import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MeetingRecap } from '../../components/assistant/MeetingRecap';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { DetailRow } from '../../components/common/DetailRow';
import { ListRow } from '../../components/common/ListRow';
import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { Pill } from '../../components/common/Pill';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SyncStatus } from '../../components/common/SyncStatus';
import { Text } from '../../components/common/Text';
import { JoinButton } from '../../components/meetings/JoinButton';
import { RecordingsSection } from '../../components/recordings/RecordingsSection';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useRecord } from '../../hooks/useRecord';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useLinkActions } from '../../hooks/useLinkActions';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { meetingsResource } from '../../resources/meetings';
import type { Meeting } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { getDirectionsUrl } from '../../utils/links';
import { formatMinutes, formatPeriod } from '../../utils/meetingTimes';

function MeetingSummary({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const minutes = Math.ceil(moment(meeting.endAt).diff(meeting.startAt, 'minutes', true));
  return (
    <Card variant="padded">
      <View>
        <Text variant="title" role="heading">
          {meeting.title}
        </Text>
        <Text color="secondary">{formatPeriod(meeting)}</Text>
        <SyncStatus recordId={meeting.id} />
      </View>
      <View style={layout.wrap}>
        {meeting.status === 'cancelled' && (
          <Pill tone="error" label={t('scheduling.meeting.cancelled')} />
        )}
        <Pill icon="clock-outline" label={formatMinutes(minutes)} />
        {meeting.isBookedOnline && (
          <Pill tone="info" icon="link-variant" label={t('scheduling.events.booked')} />
        )}
      </View>
    </Card>
  );
}

function MeetingFields({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { shareLink } = useLinkActions();
  const getOpenHandler = useOpenRecord();
  const { location, description, attendeeContactIds, attendeeNames, answers } = meeting;
  const joinUrl = meeting.videoUrl || meeting.joinUrl;
  return (
    <>
      <Card>
        {location !== '' && (
          <DetailRow
            icon="map-marker-outline"
            label={t('scheduling.meeting.openMap')}
            value={location}
            titleColor="primary"
            onPress={() => openUrl(getDirectionsUrl(location))}
          />
        )}
        {joinUrl && (
          <ListRow
            icon="video-outline"
            title={joinUrl.replace(/^https?:\/\//, '')}
            titleColor="primary"
            subtitle={t('scheduling.meeting.shareLink')}
            onPress={() => shareLink(joinUrl)}
          />
        )}
        <DetailRow
          icon="account-outline"
          label={t('scheduling.meeting.fields.hostId')}
          value={meeting.hostName || t('common.notSet')}
        />
        {description !== '' && (
          <DetailRow
            icon="text"
            label={t('scheduling.meeting.fields.description')}
            value={description}
          />
        )}
      </Card>
      {attendeeContactIds.length > 0 && (
        <Section title={t('scheduling.meeting.fields.attendeeContactIds')}>
          <Card>
            {attendeeContactIds.map((id, index) => {
              const name = attendeeNames[index] ?? '';
              const openContact = getOpenHandler('contacts', id);
              return (
                <ListRow
                  key={id}
                  title={name}
                  leading={<Avatar name={name} />}
                  hasChevron={openContact !== undefined}
                  onPress={openContact}
                />
              );
            })}
            {answers?.map(({ question, answer }, index) => (
              <DetailRow
                key={index}
                icon="comment-question-outline"
                label={question}
                value={answer}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

function MeetingDetail({
  meeting,
  onRefresh,
}: {
  meeting: Meeting;
  onRefresh(): Promise<unknown>;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirm } = useFeedback();
  const { updateRecord, deleteRecord } = useRecordActions(meetingsResource);
  const menu = useDisclosure();
  const isCancelled = meeting.status === 'cancelled';

  async function cancelMeeting(): Promise<void> {
    const hasInvitees = meeting.sendsInvitations && meeting.attendeeContactIds.length > 0;
    const isConfirmed = await confirm({
      title: t('scheduling.meeting.cancelTitle'),
      message:
        hasInvitees && moment().isBefore(meeting.endAt)
          ? t('scheduling.meeting.cancelMessage')
          : undefined,
      confirmLabel: t('scheduling.meeting.cancel'),
      cancelLabel: t('scheduling.meeting.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await updateRecord(meeting, { status: 'cancelled' });
  }

  async function deleteMeeting(): Promise<void> {
    if (await deleteRecord(meeting, t('scheduling.meeting.deleted'))) navigation.goBack();
  }

  const footer = isCancelled ? (
    <Button
      variant="outlined"
      label={t('scheduling.meeting.restore')}
      style={layout.fill}
      onPress={() => updateRecord(meeting, { status: 'scheduled' })}
    />
  ) : (
    <>
      <Button
        variant="outlined"
        icon="microphone-outline"
        label={t('scheduling.recorder.record')}
        style={layout.fill}
        onPress={() => navigation.navigate('Recorder', { meetingId: meeting.id })}
      />
      <JoinButton meeting={meeting} icon="video-outline" style={layout.fill} />
    </>
  );
  return (
    <Screen
      title={t('scheduling.meeting.title')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('scheduling.meeting.edit'),
          onPress: () => navigation.navigate('MeetingForm', { id: meeting.id }),
        },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      footer={footer}
    >
      <ScrollContent onRefresh={onRefresh}>
        <MeetingSummary meeting={meeting} />
        <MeetingFields meeting={meeting} />
        <RecordingsSection meeting={meeting} />
        <MeetingRecap meeting={meeting} />
      </ScrollContent>
      <MenuSheet {...menu.props} title={meeting.title}>
        {!isCancelled && (
          <MenuRow
            icon="calendar-remove-outline"
            title={t('scheduling.meeting.cancel')}
            onPress={cancelMeeting}
          />
        )}
        <MenuRow
          icon="delete-outline"
          title={t('scheduling.meeting.delete')}
          isDestructive
          onPress={deleteMeeting}
        />
      </MenuSheet>
    </Screen>
  );
}

export default function MeetingScreen() {
  const { t } = useTranslation();
  const query = useRecord(meetingsResource, useRouteParams<'Meeting'>().id);
  return (
    <QueryScreen query={query} title={t('scheduling.meeting.title')}>
      {(meeting) => <MeetingDetail meeting={meeting} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
