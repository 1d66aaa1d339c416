import { useTranslation } from 'react-i18next';

import {
  type Campaign,
  type CampaignDraft,
  useAiCampaignTextCreateMutation,
} from '../../services/generated/api';
import { Text } from '../common/Text';
import { labelMergeFields } from '../mergeFields/template';
import { TemplateSmsCounter } from '../mergeFields/TemplateSmsCounter';
import { useMergeFields } from '../mergeFields/useMergeFields';
import { RichText } from '../richText/RichText';
import { AiDraft } from './AiDraft';

interface CampaignTextDraftProps {
  channel: Campaign['channel'];
  hasText: boolean;
  onAccept(draft: CampaignDraft): void;
}

export function CampaignTextDraft({ channel, hasText, onAccept }: CampaignTextDraftProps) {
  const { t } = useTranslation();
  const mergeFields = useMergeFields();
  const [createDraft] = useAiCampaignTextCreateMutation();
  return (
    <AiDraft
      // An email's draft is HTML, so it cannot carry over to an SMS.
      key={channel}
      label={t('assistant.draftText')}
      requestField={{
        label: t('assistant.campaign.request'),
        help: t('assistant.campaign.help'),
        isRequired: true,
      }}
      acceptLabel={hasText ? t('assistant.replace') : undefined}
      fetchDraft={(request) => createDraft({ campaignBriefRequest: { request, channel } }).unwrap()}
      renderDraft={({ subject, body }) =>
        channel === 'email' ? (
          <>
            <Text variant="heading">{labelMergeFields(subject, mergeFields)}</Text>
            <RichText html={labelMergeFields(body, mergeFields, true)} />
          </>
        ) : (
          <>
            <Text>{labelMergeFields(body, mergeFields)}</Text>
            <TemplateSmsCounter text={body} />
          </>
        )
      }
      onAccept={onAccept}
    />
  );
}
