import { useTranslation } from 'react-i18next';

import {
  type ProposalBriefRequest,
  useAiProposalTextCreateMutation,
} from '../../services/generated/api';
import { RichText } from '../richText/RichText';
import { AiDraft } from './AiDraft';

interface ProposalTextDraftProps {
  hasText: boolean;
  getDetails(): Omit<ProposalBriefRequest, 'request'>;
  onAccept(html: string): void;
}

export function ProposalTextDraft({ hasText, getDetails, onAccept }: ProposalTextDraftProps) {
  const { t } = useTranslation();
  const [createDraft] = useAiProposalTextCreateMutation();
  return (
    <AiDraft
      label={t('assistant.draftText')}
      requestField={{
        label: t('assistant.proposal.request'),
        help: t('assistant.proposal.help'),
        isRequired: true,
      }}
      acceptLabel={hasText ? t('assistant.replace') : undefined}
      fetchDraft={(request) =>
        createDraft({ proposalBriefRequest: { ...getDetails(), request } }).unwrap()
      }
      renderDraft={({ body }) => <RichText html={body} />}
      onAccept={({ body }) => onAccept(body)}
    />
  );
}
