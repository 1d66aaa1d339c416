import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { Text } from '../common/Text';
import { AiDraft } from './AiDraft';
import { SuggestedTaskRow } from './SuggestedTaskRow';

interface Summary {
  summary: string;
  taskTitles: string[];
}

interface SummaryDraftProps {
  label: string;
  isChip?: boolean;
  tasksHeading: string;
  /** The contact that the added tasks belong to. */
  contact?: { id: string; displayName: string };
  fetchSummary(): Promise<Summary>;
}

/** A summary to read or copy, with suggested tasks that one tap adds. */
export function SummaryDraft({ tasksHeading, contact, fetchSummary, ...props }: SummaryDraftProps) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const { showMessage, showError } = useFeedback();
  const [addedTitles, setAddedTitles] = useState<string[]>([]);

  function copySummary({ summary, taskTitles }: Summary): void {
    const text = [summary, ...taskTitles.map((title) => `- ${title}`)].join('\n');
    copyText(text).then(() => showMessage(t('assistant.copied')), showError);
  }

  return (
    <AiDraft
      {...props}
      keepsDraft
      acceptLabel={t('assistant.copy')}
      fetchDraft={fetchSummary}
      renderDraft={({ summary }) => <Text selectable>{summary}</Text>}
      renderFollowUp={({ taskTitles }) => (
        <>
          <Text variant="heading" role="heading">
            {tasksHeading}
          </Text>
          {taskTitles.length === 0 && <Text color="secondary">{t('assistant.noTasks')}</Text>}
          {[...new Set(taskTitles)].map((title) => (
            <SuggestedTaskRow
              key={title}
              title={title}
              contact={contact}
              isAdded={addedTitles.includes(title)}
              onAdded={() => setAddedTitles((titles) => [...titles, title])}
            />
          ))}
        </>
      )}
      onAccept={copySummary}
    />
  );
}
