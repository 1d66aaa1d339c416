import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useRecord } from '../../hooks/useRecord';
import { workflowsResource } from '../../resources/workflows';
import { useWorkflowsReplaceUrlCreateMutation } from '../../services/generated/api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CopyRow } from '../common/CopyRow';
import { Text } from '../common/Text';
import { formatKeyLabel } from '../mergeFields/template';
import { useDataField } from './useDataField';

/** The address of an incoming webhook, which exists once the workflow is saved. */
export function WebhookRows({ workflowId: id }: { workflowId?: string }) {
  const { t } = useTranslation();
  const example = `{${formatKeyLabel(useDataField(), 'item')}}`;
  const { runConfirmed, isRunning } = useConfirmedAction();
  const [replaceUrl] = useWorkflowsReplaceUrlCreateMutation();
  const url = useRecord(workflowsResource, id).data?.webhookUrl;
  if (!id || !url) return <Text variant="secondary">{t('workflows.webhook.unsaved')}</Text>;

  const confirmReplacement = async () => {
    const confirmation = {
      title: t('workflows.webhook.replaceTitle'),
      message: t('workflows.webhook.replaceMessage'),
      confirmLabel: t('workflows.webhook.replace'),
    };
    await runConfirmed(confirmation, () => replaceUrl({ id }).unwrap());
  };

  return (
    <>
      <Card isOutlined>
        <CopyRow
          title={t('workflows.webhook.url')}
          subtitle={url.replace(/^https?:\/\//, '')}
          text={url}
        />
      </Card>
      <Text variant="secondary">{t('workflows.webhook.help', { example })}</Text>
      <Button
        variant="text"
        label={t('workflows.webhook.replace')}
        isLoading={isRunning}
        onPress={confirmReplacement}
      />
    </>
  );
}
