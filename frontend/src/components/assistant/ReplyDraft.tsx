import { useTranslation } from 'react-i18next';

import { type Thread, useAiThreadsReplyCreateMutation } from '../../services/generated/api';
import { Text } from '../common/Text';
import { AiDraft } from './AiDraft';

interface ReplyDraftProps {
  threadId: string;
  channel: Thread['channel'];
  onAccept(text: string): void;
}

export function ReplyDraft({ threadId, channel, onAccept }: ReplyDraftProps) {
  const { t } = useTranslation();
  const [createDraft] = useAiThreadsReplyCreateMutation();
  return (
    <AiDraft
      isChip
      label={t('assistant.reply.label')}
      requestField={{ label: t('assistant.reply.request'), help: t('assistant.reply.help') }}
      fetchDraft={(request) =>
        createDraft({ id: threadId, replyBriefRequest: { request, channel } }).unwrap()
      }
      renderDraft={({ text }) => <Text selectable>{text}</Text>}
      onAccept={({ text }) => onAccept(text)}
    />
  );
}
