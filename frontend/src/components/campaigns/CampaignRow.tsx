import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import { campaignsResource } from '../../resources/campaigns';
import type { Campaign } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SyncStatus } from '../common/SyncStatus';
import { CampaignStatusPill } from './CampaignStatusPill';
import { CHANNEL_ICONS, formatInTimeZone, formatProgress, formatShare } from './formatting';

function CampaignRow({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useWorkspace().organization;
  const { id, status, channel, stats, scheduledAt, startedAt } = campaign;

  function describeCampaign(): string {
    if (status === 'sending' || status === 'paused') return formatProgress(stats);
    if (!startedAt) {
      const time = status === 'scheduled' && scheduledAt && formatInTimeZone(scheduledAt, timeZone);
      return joinDetails(time, campaign.audienceTag || t('campaigns.noAudience'));
    }
    const share = formatShare(stats.opened, stats.sent);
    return joinDetails(
      formatDate(startedAt),
      t('campaigns.sentCount', { count: stats.sent, number: formatNumber(stats.sent) }),
      channel === 'email' && stats.sent > 0 && t('campaigns.openedShare', { share }),
    );
  }

  return (
    <ListRow
      title={campaignsResource.getLabel(campaign)}
      subtitle={
        <SyncStatus recordId={id} lineCount={2}>
          {describeCampaign()}
        </SyncStatus>
      }
      leading={
        <IconTile icon={CHANNEL_ICONS[channel]} tone={channel === 'sms' ? 'teal' : 'info'} />
      }
      trailing={<CampaignStatusPill status={status} />}
      onPress={() => navigation.navigate('Campaign', { id })}
    />
  );
}

export const renderCampaignRow = (campaign: Campaign) => <CampaignRow campaign={campaign} />;
