import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecordActions, useSaveRecord } from '../../hooks/useRecordActions';
import { useAppNavigation } from '../../navigation/routes';
import { workflowsResource } from '../../resources/workflows';
import type { Workflow, WorkflowDraft } from '../../services/generated/api';
import { createResolver, requiredText } from '../../utils/validation';
import { MissingAddressNotice } from '../campaigns/MissingAddressNotice';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { FormScreen } from '../form/FormScreen';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';
import { DescribeForm } from './DescribeForm';
import { DryRunPanel } from './DryRunPanel';
import { hasEmailStep } from './stepList';
import { StepsEditor } from './StepsEditor';
import { TriggerCard } from './TriggerCard';
import type { Catalog } from './useCatalog';
import { useProblems } from './useProblems';

const triggerSchema = v.object({ type: v.string(), params: v.record(v.string(), v.unknown()) });
const schema = v.object({
  name: requiredText(120),
  enabled: v.boolean(),
  trigger: triggerSchema,
  steps: v.array(v.object({ ...triggerSchema.entries, branch: v.picklist(['', 'yes', 'no']) })),
});

interface WorkflowEditorProps {
  catalog: Catalog;
  record?: Workflow;
  recipe?: WorkflowDraft;
}

export function WorkflowEditor({ catalog, record, recipe }: WorkflowEditorProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showMessage } = useFeedback();
  const [describeSheet, dryRunSheet] = [useDisclosure(), useDisclosure()];
  const saveWorkflow = useSaveRecord(workflowsResource, record);
  const { deleteRecord } = useRecordActions(workflowsResource);
  const form = useForm<v.InferOutput<typeof schema>>({
    resolver: createResolver(schema),
    defaultValues: record ?? { ...workflowsResource.defaults, name: t('workflows.new'), ...recipe },
  });
  const { control } = form;
  const [name, enabled] = useWatch({ control, name: ['name', 'enabled'] });
  const { field: trigger, fieldState: triggerState } = useController({ control, name: 'trigger' });
  const { field: steps, formState } = useController({ control, name: 'steps' });
  const definition = { trigger: trigger.value, steps: steps.value };
  const problems = useProblems(definition);
  const findProblem = (index: number | null) =>
    problems.find(({ stepIndex }) => stepIndex === index)?.message;
  const recordKinds =
    catalog.triggers.find(({ type }) => type === trigger.value.type)?.records ?? [];
  // A trigger that the user has not reached yet is not an error until the workflow is enabled.
  const isTriggerReached = record !== undefined || trigger.value.type !== '';
  const isTriggerProblemShown =
    (isTriggerReached && steps.value.length > 0) || enabled || triggerState.invalid;

  // The notice moves next to the switch, since the top of a long workflow is out of view there.
  const isTurningOn = enabled && !record?.enabled;
  const addressNotice = hasEmailStep(steps.value) && <MissingAddressNotice />;

  const getDefaultName = (triggerType: string) =>
    catalog.triggers.find(({ type }) => type === triggerType)?.label ?? t('workflows.new');

  function changeTrigger(newTrigger: WorkflowDraft['trigger']): void {
    const hasDefaultName = !record && name === getDefaultName(trigger.value.type);
    if (hasDefaultName) form.setValue('name', getDefaultName(newTrigger.type));
    trigger.onChange(newTrigger);
  }

  function applyDraft(draft: WorkflowDraft): void {
    const setDraft = (values: WorkflowDraft) => {
      trigger.onChange(values.trigger);
      steps.onChange(values.steps);
      if (!record) form.setValue('name', values.name);
    };
    describeSheet.props.onClose();
    setDraft(draft);
    showMessage(t('workflows.describe.done'), () => setDraft({ ...definition, name }));
  }

  async function submitWorkflow(values: v.InferOutput<typeof schema>): Promise<void> {
    await saveWorkflow(values, { problems });
    if (!record && !values.enabled) showMessage(t('workflows.savedOff'));
  }

  return (
    <FormScreen
      form={form}
      title={name || t('workflows.workflow')}
      subtitle={t(enabled ? 'workflows.on' : 'workflows.off')}
      actions={[
        steps.value.length > 0 && {
          icon: 'play-outline',
          label: t('workflows.dryRun.title'),
          onPress: dryRunSheet.open,
        },
      ]}
      secondaryAction={{
        icon: 'creation',
        label: t('workflows.describe.title'),
        onPress: describeSheet.open,
      }}
      onSubmit={submitWorkflow}
      onDelete={record && (() => deleteRecord(record, t('workflows.deleted')))}
    >
      {!isTurningOn && addressNotice}
      {record && (
        <Card>
          <ListRow
            icon="history"
            title={t('workflows.runLog')}
            subtitle={t('workflows.weekRunCount', { count: record.weekRunCount })}
            hasChevron
            onPress={() => navigation.navigate('WorkflowRuns', { id: record.id })}
          />
        </Card>
      )}
      <View>
        <TriggerCard
          catalog={catalog}
          trigger={trigger.value}
          workflowId={record?.id}
          error={isTriggerProblemShown ? (findProblem(null) ?? triggerState.error?.message) : ''}
          onChange={changeTrigger}
        />
        <StepsEditor
          {...{ catalog, recordKinds }}
          steps={steps.value}
          submitCount={formState.submitCount}
          getError={(index) => findProblem(index) ?? formState.errors.steps?.[index]?.message}
          onChange={steps.onChange}
        />
      </View>
      {isTurningOn && addressNotice}
      <Card variant="padded">
        <TextField control={control} name="name" label={t('workflows.fields.name')} />
        <SwitchField
          control={control}
          name="enabled"
          label={t('workflows.fields.enabled')}
          help={t('workflows.enabledHelp')}
        />
      </Card>
      <Sheet {...describeSheet.props} title={t('workflows.describe.title')} variant="padded">
        <DescribeForm onDraft={applyDraft} />
      </Sheet>
      <Sheet {...dryRunSheet.props} title={t('workflows.dryRun.title')} variant="padded">
        <DryRunPanel {...{ catalog, definition }} recordKind={recordKinds[0]} />
      </Sheet>
    </FormScreen>
  );
}
