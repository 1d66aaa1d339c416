import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { WorkflowTrigger } from '../../services/generated/api';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { OptionSheet } from '../common/OptionSheet';
import { StepCard } from '../common/StepCard';
import { OptionFields } from './OptionFields';
import { getDefaultParams } from './options';
import { summarizeTrigger } from './summaries';
import type { Catalog } from './useCatalog';
import { WebhookRows } from './WebhookRows';

interface TriggerCardProps {
  catalog: Catalog;
  trigger: WorkflowTrigger;
  workflowId?: string;
  error?: string;
  onChange(trigger: WorkflowTrigger): void;
}

export function TriggerCard({ catalog, trigger, workflowId, error, onChange }: TriggerCardProps) {
  const { t } = useTranslation();
  const typeSheet = useDisclosure();
  const [isExpanded, setIsExpanded] = useState(false);
  const findOptions = (type: string) =>
    catalog.triggers.find((each) => each.type === type)?.options ?? [];
  const isWebhook = trigger.type === 'webhook';
  const hasFields = isWebhook || findOptions(trigger.type).length > 0;

  function changeType(type: string): void {
    if (type !== trigger.type) onChange({ type, params: getDefaultParams(findOptions(type)) });
    setIsExpanded(true);
  }

  const fields = isWebhook ? (
    <WebhookRows workflowId={workflowId} />
  ) : (
    <OptionFields
      {...trigger}
      catalog={catalog}
      onChange={(params) => onChange({ ...trigger, params })}
    />
  );
  return (
    <>
      <StepCard
        {...summarizeTrigger(catalog, trigger, t)}
        error={error}
        menu={
          <IconButton
            icon="swap-horizontal"
            label={t('workflows.changeTrigger')}
            onPress={typeSheet.open}
          />
        }
        onPress={hasFields ? () => setIsExpanded(!isExpanded) : typeSheet.open}
      >
        {isExpanded && hasFields && fields}
      </StepCard>
      <OptionSheet
        {...typeSheet.props}
        title={t('workflows.chooseTrigger')}
        options={catalog.triggers.map(({ type, label, icon }) => ({
          value: type,
          label,
          leading: <IconTile icon={icon as IconName} tone="violet" />,
        }))}
        value={trigger.type}
        onSelect={changeType}
      />
    </>
  );
}
