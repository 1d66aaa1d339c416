import { useTranslation } from 'react-i18next';

import { type Meeting, useAiMeetingsSummaryCreateMutation } from '../../services/generated/api';
import { SummaryDraft } from './SummaryDraft';

export function MeetingRecap({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const [createSummary] = useAiMeetingsSummaryCreateMutation();
  const [id, ...otherIds] = meeting.attendeeContactIds;
  const displayName = meeting.attendeeNames[0] ?? '';
  if (meeting.transcriptStatus !== 'ready' && meeting.description === '') return null;
  return (
    <SummaryDraft
      label={t('assistant.meeting.label')}
      tasksHeading={t('assistant.meeting.actionItems')}
      contact={id && otherIds.length === 0 ? { id, displayName } : undefined}
      fetchSummary={async () => {
        const { summary, actionItems } = await createSummary({ id: meeting.id }).unwrap();
        return { summary, taskTitles: actionItems };
      }}
    />
  );
}
