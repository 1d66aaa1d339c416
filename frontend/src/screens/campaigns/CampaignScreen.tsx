import { useTranslation } from 'react-i18next';

import { CampaignStats } from '../../components/campaigns/CampaignStats';
import { CampaignSummary } from '../../components/campaigns/CampaignSummary';
import { MessagePreview } from '../../components/campaigns/MessagePreview';
import { ScheduleForm } from '../../components/campaigns/ScheduleForm';
import { TestForm } from '../../components/campaigns/TestForm';
import { useCampaignActions } from '../../components/campaigns/useCampaignActions';
import { Button, type ButtonProps } from '../../components/common/Button';
import { MenuRow, MenuSheet } from '../../components/common/MenuSheet';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonList } from '../../components/common/SkeletonList';
import { SkeletonText } from '../../components/common/SkeletonText';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { campaignsResource } from '../../resources/campaigns';
import type { Campaign } from '../../services/generated/api';
import { selectEditsById, useAppSelector } from '../../store/workspaceStore';
import { layout } from '../../styles/layout';

interface CampaignDetailProps {
  campaign: Campaign;
  onRefresh(): Promise<unknown>;
}

function CampaignDetail({ campaign, onRefresh }: CampaignDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const actions = useCampaignActions(campaign);
  const menu = useDisclosure();
  const testSheet = useDisclosure();
  const scheduleSheet = useDisclosure();
  const { id, status } = campaign;
  const isSynced = useAppSelector((state) => !selectEditsById(state).has(id));
  const isOnline = useAppSelector((state) => state.connection.isOnline);

  /** The server would send the previous content while an edit is still queued. */
  function requireSynced(action: () => unknown): () => unknown {
    const message = t(isOnline ? 'campaigns.notSynced' : 'common.offlineError');
    return isSynced ? action : () => showMessage(message);
  }

  const createButton = (label: string, onPress: () => unknown): ButtonProps => ({ label, onPress });
  const cancelButton: ButtonProps = {
    ...createButton(t('campaigns.cancel'), actions.cancelCampaign),
    tone: 'error',
  };
  const retryButton = createButton(t('campaigns.retryFailed'), actions.retryFailed);
  const finishedButtons = campaign.stats.failed > 0 ? [retryButton] : [];
  const footerButtons = {
    draft: [
      createButton(t('campaigns.test.title'), requireSynced(testSheet.open)),
      createButton(t('campaigns.schedule.open'), requireSynced(scheduleSheet.open)),
    ],
    scheduled: [
      createButton(t('campaigns.unschedule'), actions.unscheduleCampaign),
      createButton(t('campaigns.reschedule'), scheduleSheet.open),
    ],
    sending: [cancelButton, createButton(t('campaigns.pause'), actions.pauseCampaign)],
    paused: [cancelButton, createButton(t('campaigns.resume'), actions.resumeCampaign)],
    sent: finishedButtons,
    failed: finishedButtons,
    canceled: [],
  }[status];
  const footer = footerButtons.map((button, index) => (
    <Button
      key={button.label}
      {...button}
      variant={index === footerButtons.length - 1 ? 'filled' : 'outlined'}
      disabled={actions.isRunning}
      style={layout.fill}
    />
  ));
  const openRecipients = () => navigation.navigate('CampaignRecipients', { id });

  return (
    <Screen
      title={t('campaigns.campaign')}
      actions={[
        status === 'draft' && {
          icon: 'pencil-outline',
          label: t('campaigns.edit'),
          onPress: actions.editCampaign,
        },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      footer={footer.length > 0 && footer}
    >
      <ScrollContent onRefresh={onRefresh}>
        <CampaignSummary campaign={campaign} />
        {campaign.startedAt && (
          <>
            <Section
              title={t('campaigns.results')}
              action={{ label: t('campaigns.allRecipients'), onPress: openRecipients }}
            />
            <CampaignStats campaign={campaign} />
          </>
        )}
        <Section title={t('campaigns.preview')}>
          <MessagePreview campaign={campaign} isSynced={isSynced} />
        </Section>
      </ScrollContent>
      <MenuSheet {...menu.props} title={campaignsResource.getLabel(campaign)}>
        <MenuRow
          icon="content-copy"
          title={t('campaigns.duplicate')}
          onPress={requireSynced(actions.duplicateCampaign)}
        />
        {status !== 'draft' && (
          <MenuRow icon="send-outline" title={t('campaigns.test.title')} onPress={testSheet.open} />
        )}
        {(status === 'draft' || campaign.finishedAt) && (
          <MenuRow
            isDestructive
            icon="delete-outline"
            title={t('common.delete')}
            onPress={actions.deleteCampaign}
          />
        )}
      </MenuSheet>
      <Sheet {...testSheet.props} variant="padded" title={t('campaigns.test.title')}>
        <TestForm campaign={campaign} onDone={testSheet.props.onClose} />
      </Sheet>
      <Sheet {...scheduleSheet.props} variant="padded" title={t('campaigns.schedule.title')}>
        <ScheduleForm campaign={campaign} onDone={scheduleSheet.props.onClose} />
      </Sheet>
    </Screen>
  );
}

export default function CampaignScreen() {
  const { t } = useTranslation();
  const query = useRecord(campaignsResource, useRouteParams<'Campaign'>().id);
  return (
    <QueryScreen
      skeleton={
        <Skeleton>
          <SkeletonList rowCount={2} />
          <SkeletonText />
        </Skeleton>
      }
      query={query}
      title={t('campaigns.campaign')}
    >
      {(campaign) => <CampaignDetail campaign={campaign} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
