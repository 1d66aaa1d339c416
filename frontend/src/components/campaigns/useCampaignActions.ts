import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { campaignsResource } from '../../resources/campaigns';
import { api, type Campaign } from '../../services/generated/api';

export function useCampaignActions(campaign: Campaign) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const { isRunning, runAction, runConfirmed } = useConfirmedAction();
  const { deleteRecord } = useRecordActions(campaignsResource);
  const [pause] = api.endpoints.campaignsPauseCreate.useMutation();
  const [resume] = api.endpoints.campaignsResumeCreate.useMutation();
  const [retry] = api.endpoints.campaignsRetryCreate.useMutation();
  const [cancel] = api.endpoints.campaignsCancelCreate.useMutation();
  const [duplicate] = api.endpoints.campaignsDuplicateCreate.useMutation();
  const { id } = campaign;

  return {
    isRunning,
    editCampaign: () => navigation.navigate('CampaignForm', { id }),
    pauseCampaign: () => runAction(() => pause({ id }).unwrap()),
    resumeCampaign: () => runAction(() => resume({ id }).unwrap()),
    retryFailed: () => runAction(() => retry({ id }).unwrap()),
    unscheduleCampaign: () => runAction(() => cancel({ id }).unwrap(), t('campaigns.unscheduled')),
    async cancelCampaign() {
      const confirmation = {
        title: t('campaigns.cancelTitle'),
        message: t('campaigns.cancelMessage'),
        confirmLabel: t('campaigns.cancel'),
        cancelLabel: t('campaigns.keep'),
      };
      await runConfirmed(confirmation, () => cancel({ id }).unwrap());
    },
    duplicateCampaign: () =>
      runAction(async () => {
        const copy = await duplicate({ id }).unwrap();
        navigation.push('Campaign', { id: copy.id });
      }, t('campaigns.duplicated')),
    async deleteCampaign() {
      if (await deleteRecord(campaign, t('campaigns.deleted'))) navigation.goBack();
    },
  };
}
