import { skipToken } from '@reduxjs/toolkit/query';

import { type QueryState, useCachedQuery } from '../../hooks/useCachedQuery';
import { api, type Campaign, type CampaignAudience } from '../../services/generated/api';

export type AudienceChoice = Pick<Campaign, 'channel' | 'audienceTag'>;

export function useAudience({
  channel,
  audienceTag: tag,
}: AudienceChoice): QueryState<CampaignAudience> {
  const argument = tag ? { channel, tag } : skipToken;
  return useCachedQuery(api.endpoints.campaignsAudienceRetrieve, argument);
}
