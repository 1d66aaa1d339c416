import moment from 'moment';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Section } from '../../components/common/Section';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberField } from '../../components/form/MemberField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { AttendeeList } from '../../components/meetings/AttendeeList';
import { OverlapNotice } from '../../components/meetings/OverlapNotice';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useMembers } from '../../hooks/useMembers';
import { useSaveRecord } from '../../hooks/useRecordActions';
import { i18n } from '../../i18n';
import { useRouteParams } from '../../navigation/routes';
import { contactsResource } from '../../resources/contacts';
import { meetingsResource } from '../../resources/meetings';
import type { Contact, Meeting } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatMinutes, getDefaultStart } from '../../utils/meetingTimes';
import { TEAM_ROLES } from '../../utils/roles';
import { createResolver, optionalId, optionalText, requiredText } from '../../utils/validation';

const DURATION_CHOICES = [15, 30, 45, 60];
const DEFAULT_DURATION_MINUTES = 30;

const schema = v.pipe(
  v.object({
    title: requiredText(200),
    startAt: v.string(),
    endAt: v.string(),
    hostId: optionalId,
    attendees: v.array(v.object({ id: v.string(), name: v.string() })),
    sendsInvitations: v.boolean(),
    location: optionalText(500),
    videoUrl: optionalText(2000),
    description: optionalText(5000),
  }),
  v.forward(
    v.check(
      ({ startAt, endAt }) => moment(endAt).isAfter(startAt),
      () => i18n.t('scheduling.endBeforeStart'),
    ),
    ['endAt'],
  ),
);

type MeetingValues = v.InferOutput<typeof schema>;

interface MeetingFormProps {
  title: string;
  meeting: Meeting | undefined;
  /** The first attendee of a new meeting. */
  contact: Contact | undefined;
}

const addMinutes = (time: string, count: number) =>
  moment(time).add(count, 'minutes').toISOString();

function MeetingForm({ title, meeting, contact }: MeetingFormProps) {
  const { t } = useTranslation();
  const { user, role } = useWorkspace();
  const { getName } = useMembers();
  const saveMeeting = useSaveRecord(meetingsResource, meeting);
  const defaultStart = getDefaultStart(useRouteParams<'MeetingForm'>()?.date);
  const initial = meeting ?? {
    ...meetingsResource.defaults,
    startAt: defaultStart,
    endAt: addMinutes(defaultStart, DEFAULT_DURATION_MINUTES),
    hostId: user.id,
    attendeeContactIds: contact ? [contact.id] : [],
    attendeeNames: contact ? [contact.displayName] : [],
  };
  const form = useForm<MeetingValues>({
    resolver: createResolver(schema),
    defaultValues: {
      ...initial,
      attendees: initial.attendeeContactIds.map((id, index) => ({
        id,
        name: initial.attendeeNames[index] ?? '',
      })),
    },
  });
  const { control, setValue, getValues } = form;
  const [startAt, endAt, hostId, attendees] = useWatch({
    control,
    name: ['startAt', 'endAt', 'hostId', 'attendees'],
  });
  const durationMinutes = moment(endAt).diff(startAt, 'minutes');
  const bindField = (name: Exclude<keyof MeetingValues, 'attendees'>) => ({
    control,
    name,
    label: t(`scheduling.meeting.fields.${name}`),
  });

  // Moving the start keeps the duration.
  const previousStart = useRef(startAt);
  useEffect(() => {
    const shiftMinutes = moment(startAt).diff(previousStart.current, 'minutes');
    previousStart.current = startAt;
    if (shiftMinutes) setValue('endAt', addMinutes(getValues('endAt'), shiftMinutes));
  }, [startAt, setValue, getValues]);

  async function submitMeeting({ attendees: chosen, ...values }: MeetingValues): Promise<void> {
    await saveMeeting(
      { ...values, attendeeContactIds: chosen.map(({ id }) => id) },
      { attendeeNames: chosen.map(({ name }) => name), hostName: getName(values.hostId) },
    );
  }

  return (
    <FormScreen title={title} form={form} onSubmit={submitMeeting}>
      <Card variant="padded">
        <TextField {...bindField('title')} autoFocus={!meeting} />
        <DateTimeField {...bindField('startAt')} />
        <DateTimeField {...bindField('endAt')} />
        <View style={layout.wrap}>
          {DURATION_CHOICES.map((minutes) => (
            <Chip
              key={minutes}
              label={formatMinutes(minutes)}
              isSelected={minutes === durationMinutes}
              onPress={() =>
                setValue('endAt', addMinutes(startAt, minutes), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </View>
        {hostId &&
          durationMinutes > 0 &&
          !form.formState.isSubmitting &&
          !form.formState.isSubmitSuccessful && (
            <OverlapNotice {...{ startAt, endAt, hostId }} meetingId={meeting?.id} />
          )}
      </Card>
      <Section title={t('scheduling.meeting.fields.attendeeContactIds')}>
        <Card>
          <AttendeeList
            attendees={attendees}
            onChange={(value) => setValue('attendees', value, { shouldDirty: true })}
          />
          {attendees.length > 0 && (
            <View style={layout.padded}>
              <SwitchField
                {...bindField('sendsInvitations')}
                help={t('scheduling.meeting.invitationsHelp')}
              />
            </View>
          )}
        </Card>
      </Section>
      <Card variant="padded">
        <TextField {...bindField('location')} />
        <TextField {...bindField('videoUrl')} kind="url" />
        {TEAM_ROLES.includes(role) && <MemberField {...bindField('hostId')} />}
        <TextField
          {...bindField('description')}
          help={t('scheduling.meeting.notesHelp')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}

export default function MeetingFormScreen() {
  const { t } = useTranslation();
  const params = useRouteParams<'MeetingForm'>();
  const title = t(params?.id ? 'scheduling.meeting.edit' : 'scheduling.meeting.new');
  return (
    <RecordFormLoader resource={meetingsResource} id={params?.id} title={title}>
      {(meeting) => (
        <RecordFormLoader resource={contactsResource} id={params?.contactId} title={title}>
          {(contact) => <MeetingForm {...{ title, meeting, contact }} />}
        </RecordFormLoader>
      )}
    </RecordFormLoader>
  );
}
