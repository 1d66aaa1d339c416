import { useTranslation } from 'react-i18next';

import { MissingAddressNotice } from '../../components/campaigns/MissingAddressNotice';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { SkeletonSections } from '../../components/common/SkeletonSections';
import { RunSteps } from '../../components/workflows/RunSteps';
import { StatusPill } from '../../components/workflows/StatusPill';
import { hasEmailStep } from '../../components/workflows/stepList';
import { useCatalog } from '../../components/workflows/useCatalog';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useRouteParams } from '../../navigation/routes';
import { api, type WorkflowRun } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { formatDateTime } from '../../utils/dates';

export default function RunScreen() {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();
  const { id } = useRouteParams<'WorkflowRun'>();
  const query = useCachedQuery(api.endpoints.workflowRunsRetrieve, { id });
  const catalogQuery = useCatalog();
  const { runAction, isRunning } = useOnlineAction();
  const mutations = {
    retry: api.useWorkflowRunsRetryCreateMutation()[0],
    resume: api.useWorkflowRunsResumeCreateMutation()[0],
    stop: api.useWorkflowRunsStopCreateMutation()[0],
  };
  const title = t('workflows.run');

  const renderButton = (name: keyof typeof mutations) => (
    <Button
      key={name}
      variant={name === 'stop' ? 'outlined' : 'filled'}
      tone={name === 'stop' ? 'error' : undefined}
      label={t(`workflows.runActions.${name}`)}
      disabled={isRunning}
      style={layout.fill}
      onPress={() => void runAction(() => mutations[name]({ id }).unwrap())}
    />
  );

  function renderFooter({ status }: WorkflowRun) {
    if (status === 'waiting') return [renderButton('stop'), renderButton('resume')];
    return status === 'failed' ? renderButton('retry') : undefined;
  }

  return (
    <QueryScreen
      skeleton={<SkeletonSections summaryRowCount={1} rowCounts={[4]} />}
      query={query}
      title={title}
    >
      {(run) => (
        <QueryScreen
          skeleton={<SkeletonSections summaryRowCount={1} rowCounts={[4]} />}
          query={catalogQuery}
          title={title}
        >
          {(catalog) => (
            <Screen title={title} subtitle={run.workflowName} footer={renderFooter(run)}>
              <ScrollContent onRefresh={query.refresh}>
                <Card>
                  <ListRow
                    leading={run.contactName ? <Avatar name={run.contactName} /> : undefined}
                    title={run.contactName ?? t('workflows.noContact')}
                    subtitle={t('workflows.started', { time: formatDateTime(run.startedAt) })}
                    trailing={<StatusPill status={run.status} />}
                    onPress={run.contactId ? getOpenHandler('contacts', run.contactId) : undefined}
                  />
                </Card>
                {run.stopReason !== '' && <Notice tone="warning" message={run.stopReason} />}
                {hasEmailStep(run.steps.filter(({ status }) => status === 'failed')) && (
                  <MissingAddressNotice />
                )}
                {run.status === 'waiting' && run.dueAt && (
                  <Notice message={t('workflows.continues', { time: formatDateTime(run.dueAt) })} />
                )}
                <Section title={t('workflows.fields.steps')}>
                  <RunSteps catalog={catalog} steps={run.steps} />
                </Section>
              </ScrollContent>
            </Screen>
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
