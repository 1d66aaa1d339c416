import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../services/apiError';
import {
  useWorkflowDryRunsCreateMutation,
  type WorkflowDefinitionRequest,
} from '../../services/generated/api';
import { RecordOptions } from '../actions/RecordOptions';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { SkeletonList } from '../common/SkeletonList';
import { Text } from '../common/Text';
import { RunSteps } from './RunSteps';
import type { Catalog } from './useCatalog';

interface DryRunPanelProps {
  catalog: Catalog;
  definition: WorkflowDefinitionRequest;
  recordKind?: string;
}

/** Asks for a record, and shows what the unsaved steps would do for it. */
export function DryRunPanel({ catalog, definition, recordKind }: DryRunPanelProps) {
  const { t } = useTranslation();
  const [createDryRun, { data, error, isLoading, reset }] = useWorkflowDryRunsCreateMutation();
  const kind = (['deal', 'task', 'invoice'] as const).find((each) => each === recordKind);
  const [recordLabel, setRecordLabel] = useState('');

  function startDryRun(recordId: string, label: string): void {
    setRecordLabel(label);
    void createDryRun({ workflowDryRunInputRequest: { ...definition, recordId } });
  }

  if (isLoading) return <SkeletonList rowCount={3} />;
  if (data) {
    return (
      <>
        <Notice message={t('workflows.dryRun.unchanged')} />
        <Text variant="heading" role="heading">
          {recordLabel}
        </Text>
        <RunSteps isDryRun catalog={catalog} steps={data.steps} />
        <Button variant="outlined" label={t('workflows.dryRun.again')} onPress={reset} />
      </>
    );
  }
  return (
    <>
      {error ? <Notice tone="error" message={toApiError(error).message} /> : null}
      <Text variant="secondary">{t('workflows.dryRun.help')}</Text>
      <RecordOptions kind={kind ?? 'contact'} value="" isClearable={false} onSelect={startDryRun} />
    </>
  );
}
