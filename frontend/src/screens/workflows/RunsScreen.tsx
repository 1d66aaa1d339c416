import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/common/ChipRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { RunRow } from '../../components/workflows/RunRow';
import { hasRowsOrError, usePagedList } from '../../hooks/usePagedList';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../navigation/routes';
import { workflowsResource } from '../../resources/workflows';
import type { WorkflowRun } from '../../services/generated/api';

const STATUSES = ['failed', 'waiting', 'ok', 'stopped'] as const;

const renderRow = (run: WorkflowRun) => <RunRow run={run} />;

export default function RunsScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'WorkflowRuns'>();
  const [status, setStatus] = useState('');
  const workflow = useRecord(workflowsResource, id).data;
  const list = usePagedList<WorkflowRun>(`/workflows/${id}/runs`, status ? { status } : {});
  const isEmpty = !status && !list.isLoading && !hasRowsOrError(list);
  const options = [
    { value: '', label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`workflows.statuses.${value}`) })),
  ];
  return (
    <Screen title={t('workflows.runLog')} subtitle={workflow?.name}>
      {!isEmpty && <ChipRow options={options} value={status} onChange={setStatus} />}
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{
          icon: 'history',
          title: t('workflows.noRuns'),
          message: t('workflows.noRunsMessage'),
        }}
        onClearFilters={status !== '' && (() => setStatus(''))}
      />
    </Screen>
  );
}
