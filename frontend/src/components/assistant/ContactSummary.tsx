import { useTranslation } from 'react-i18next';

import { type Contact, useAiContactsSummaryCreateMutation } from '../../services/generated/api';
import { SummaryDraft } from './SummaryDraft';

export default function ContactSummary({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const [createSummary] = useAiContactsSummaryCreateMutation();
  return (
    <SummaryDraft
      isChip
      label={t('assistant.contact.label')}
      tasksHeading={t('assistant.contact.nextStep')}
      contact={contact}
      fetchSummary={async () => {
        const { summary, nextStep } = await createSummary({ id: contact.id }).unwrap();
        return { summary, taskTitles: [nextStep] };
      }}
    />
  );
}
