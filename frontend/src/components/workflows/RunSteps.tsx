import { useTranslation } from 'react-i18next';

import type { WorkflowRunStep } from '../../services/generated/api';
import { formatDateTime } from '../../utils/dates';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { StatusPill } from './StatusPill';
import { summarizeStep } from './summaries';
import type { Catalog } from './useCatalog';

interface RunStepsProps {
  catalog: Catalog;
  steps: WorkflowRunStep[];
  isDryRun?: boolean;
}

export function RunSteps({ catalog, steps, isDryRun }: RunStepsProps) {
  const { t } = useTranslation();
  return (
    <Card isOutlined={isDryRun}>
      {steps.map((step, index) => {
        const { icon, tone, label, title } = summarizeStep(catalog, step, t);
        const time = !isDryRun && step.at ? formatDateTime(step.at) : '';
        return (
          <ListRow
            key={index}
            leading={<IconTile icon={icon} tone={step.at ? tone : 'neutral'} />}
            title={tone === 'info' ? title : t('workflows.labeledValue', { label, value: title })}
            titleLines={0}
            subtitle={
              // Separate texts, since the message can have another direction than the time.
              <>
                {Boolean(step.message) && (
                  <Text variant="secondary" numberOfLines={6}>
                    {step.message}
                  </Text>
                )}
                {time !== '' && <Text variant="secondary">{time}</Text>}
              </>
            }
            trailing={
              <StatusPill status={isDryRun && step.status === 'ok' ? 'wouldRun' : step.status} />
            }
          />
        );
      })}
    </Card>
  );
}
