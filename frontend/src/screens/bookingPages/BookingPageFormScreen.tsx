import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  bookingPageSchema,
  type BookingPageValues,
} from '../../components/bookingPages/bookingPageSchema';
import { DaysOffField } from '../../components/bookingPages/DaysOffField';
import { QuestionsField } from '../../components/bookingPages/QuestionsField';
import { WeeklyHoursField } from '../../components/bookingPages/WeeklyHoursField';
import { Card } from '../../components/common/Card';
import { LinkRow } from '../../components/common/LinkRow';
import { Section } from '../../components/common/Section';
import { FormScreen } from '../../components/form/FormScreen';
import { MemberField } from '../../components/form/MemberField';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { TimeZoneField } from '../../components/form/TimeZoneField';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useRouteParams } from '../../navigation/routes';
import { bookingPagesResource } from '../../resources/bookingPages';
import type { BookingPage } from '../../services/generated/api';
import { getDeviceTimeZone } from '../../utils/dates';
import { formatMinutes } from '../../utils/meetingTimes';
import { TEAM_ROLES } from '../../utils/roles';
import { createResolver } from '../../utils/validation';

const CHOICES = {
  durationMin: [10, 15, 20, 30, 45, 60, 90, 120, 180, 240],
  bufferMin: [0, 5, 10, 15, 30, 45, 60, 120],
  minimumNoticeMin: [0, 30, 60, 120, 240, 720, 1440, 2880, 10080],
  horizonDays: [7, 14, 30, 60, 90, 180, 365],
};

function BookingPageForm({ page, title }: { page?: BookingPage; title: string }) {
  const { t } = useTranslation();
  const { user, role, organization } = useWorkspace();
  const savePage = useSaveRecord(bookingPagesResource, page);
  const { deleteRecord } = useRecordActions(bookingPagesResource);
  const { showMessage } = useFeedback();
  const initial = page ?? {
    ...bookingPagesResource.defaults,
    ownerId: user.id,
    timezone: getDeviceTimeZone() ?? organization.timeZone,
  };
  const form = useForm<BookingPageValues>({
    resolver: createResolver(bookingPageSchema),
    defaultValues: initial,
  });
  const { control } = form;
  const bindField = (name: keyof BookingPageValues) => ({
    control,
    name,
    label: t(`scheduling.page.fields.${name}`),
  });

  function bindChoice(name: keyof typeof CHOICES) {
    const formatValue = (count: number) =>
      name === 'horizonDays' ? t('scheduling.days', { count }) : formatMinutes(count);
    // A page made through the API can hold a value that is not a usual choice.
    const values = [...new Set([...CHOICES[name], initial[name]])].sort(
      (first, second) => first - second,
    );
    const options = values.map((value) => ({
      value,
      label: value ? formatValue(value) : t('scheduling.page.none'),
    }));
    return { ...bindField(name), options };
  }

  async function submitPage(values: BookingPageValues): Promise<void> {
    await savePage(values);
    if (!page) showMessage(t('scheduling.page.created'));
  }

  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={submitPage}
      onDelete={page && (() => deleteRecord(page, t('scheduling.page.deleted')))}
    >
      {initial.publicUrl !== '' && (
        <Card>
          <LinkRow title={t('forms.publicLink')} url={initial.publicUrl} />
        </Card>
      )}
      <Card variant="padded">
        <TextField {...bindField('title')} autoFocus={!page} />
        <SelectField {...bindChoice('durationMin')} />
        <SelectField {...bindChoice('bufferMin')} help={t('scheduling.page.bufferHelp')} />
        <TextField {...bindField('location')} />
        <TextField {...bindField('description')} multiline />
        {page && <SwitchField {...bindField('enabled')} />}
      </Card>
      <Section title={t('scheduling.page.fields.weeklyHours')}>
        <WeeklyHoursField control={control} />
      </Section>
      <Section title={t('scheduling.page.fields.daysOff')}>
        <DaysOffField control={control} />
      </Section>
      <Section title={t('scheduling.page.availability')}>
        <Card variant="padded">
          <TimeZoneField {...bindField('timezone')} />
          <SelectField {...bindChoice('minimumNoticeMin')} />
          <SelectField {...bindChoice('horizonDays')} />
          {TEAM_ROLES.includes(role) && <MemberField {...bindField('ownerId')} />}
        </Card>
      </Section>
      <Section title={t('scheduling.page.fields.questions')}>
        <QuestionsField control={control} />
      </Section>
    </FormScreen>
  );
}

export default function BookingPageFormScreen() {
  const { t } = useTranslation();
  const id = useRouteParams<'BookingPageForm'>()?.id;
  const title = t(id ? 'scheduling.page.title' : 'scheduling.page.new');
  return (
    <RecordFormLoader resource={bookingPagesResource} id={id} title={title}>
      {(page) => <BookingPageForm page={page} title={title} />}
    </RecordFormLoader>
  );
}
