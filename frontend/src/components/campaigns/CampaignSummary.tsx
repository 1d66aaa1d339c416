import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { campaignsResource } from '../../resources/campaigns';
import type { Campaign } from '../../services/generated/api';
import { useAppSelector } from '../../store/workspaceStore';
import { layout } from '../../styles/layout';
import { formatDateTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
import { SyncStatus } from '../common/SyncStatus';
import { Text } from '../common/Text';
import { AudienceSummary } from './AudienceSummary';
import { CampaignPrerequisites } from './CampaignPrerequisites';
import { CampaignStatusPill } from './CampaignStatusPill';
import { formatInTimeZone, formatProgress, formatTimeZone } from './formatting';

export function CampaignSummary({ campaign }: { campaign: Campaign }) {
  const { t } = useTranslation();
  const { timeZone } = useWorkspace().organization;
  const isActive = useAppSelector((state) => state.connection.subscriptionStatus === 'active');
  const { channel, audienceTag, status, stats, scheduledAt, startedAt } = campaign;
  return (
    <Card variant="padded">
      <View>
        <View style={layout.columns}>
          <Text variant="title" role="heading" style={layout.fill}>
            {campaignsResource.getLabel(campaign)}
          </Text>
          <CampaignStatusPill status={status} />
        </View>
        <SyncStatus recordId={campaign.id}>
          {joinDetails(
            t(`campaigns.channels.${channel}`),
            audienceTag || t('campaigns.noAudience'),
            startedAt && formatDateTime(startedAt),
          )}
        </SyncStatus>
      </View>
      {status === 'scheduled' && scheduledAt && (
        <Notice
          tone="violet"
          icon="clock-outline"
          message={t('campaigns.scheduledFor', {
            time: formatInTimeZone(scheduledAt, timeZone),
            timeZone: formatTimeZone(timeZone),
          })}
        />
      )}
      {!startedAt && <AudienceSummary {...{ channel, audienceTag }} />}
      {status === 'draft' && <CampaignPrerequisites channel={channel} />}
      {(status === 'sending' || status === 'paused') && (
        <>
          <ProgressBar
            label={formatProgress(stats)}
            progress={1 - stats.pending / stats.total || 0}
          />
          <Text variant="secondary">{formatProgress(stats)}</Text>
        </>
      )}
      {campaign.statusMessage !== '' && <Notice tone="error" message={campaign.statusMessage} />}
      {!isActive && (status === 'scheduled' || status === 'sending') && (
        <Notice tone="warning" message={t('campaigns.waitsForSubscription')} />
      )}
      {stats.unknown > 0 && (
        <Notice tone="warning" message={t('campaigns.unknownHelp', { count: stats.unknown })} />
      )}
    </Card>
  );
}
