import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { WorkflowStep } from '../../services/generated/api';
import { insertAt } from '../../utils/arrays';
import { joinDetails } from '../../utils/text';
import type { ActionParams } from '../actions/params';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ItemMenuButton } from '../common/ItemMenuButton';
import { OptionSheet } from '../common/OptionSheet';
import { StepCard } from '../common/StepCard';
import { StepConnector } from '../common/StepConnector';
import { ActionStepFields } from './ActionStepFields';
import { BranchGroup } from './BranchGroup';
import { OptionFields } from './OptionFields';
import { getDefaultParams } from './options';
import * as stepList from './stepList';
import { describeAmount, getStepTone, summarizeStep } from './summaries';
import type { Catalog } from './useCatalog';

/** A task without dueAt never appears on Home, so a new create_task step gets one. */
const DEFAULT_ACTION_PARAMS: Partial<Record<string, ActionParams>> = {
  create_task: { dueAt: '+1h' },
};

interface StepsEditorProps {
  catalog: Catalog;
  steps: WorkflowStep[];
  /** The kinds of record that the trigger supplies. */
  recordKinds: string[];
  /** The number of attempts to save the workflow. */
  submitCount: number;
  getError(index: number): string | undefined;
  onChange(steps: WorkflowStep[]): void;
}

export function StepsEditor(props: StepsEditorProps) {
  const { catalog, steps, recordKinds, submitCount, getError, onChange } = props;
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { currency } = useWorkspace().organization;
  const typeSheet = useDisclosure();
  const [expanded, setExpanded] = useState<{ index: number; submitCountAtInsertion?: number }>();
  const expandedIndex = expanded?.index;
  // An inserted step shows no error until it is collapsed or the form is submitted.
  const isErrorDeferred = expanded?.submitCountAtInsertion === submitCount;
  const [target, setTarget] = useState({ index: 0, branch: '' as stepList.Branch });

  function replaceSteps(newSteps: WorkflowStep[]): void {
    setExpanded(undefined);
    onChange(newSteps);
  }

  function chooseType(index: number, branch: stepList.Branch): void {
    if (steps.length >= stepList.MAX_STEP_COUNT) {
      return showMessage(t('workflows.tooManySteps', { maxCount: stepList.MAX_STEP_COUNT }));
    }
    setTarget({ index, branch });
    typeSheet.open();
  }

  function insertStep(type: string): void {
    const options = catalog.steps.find((each) => each.type === type)?.options ?? [];
    const params = DEFAULT_ACTION_PARAMS[type] ?? getDefaultParams(options);
    const step = { type, params, branch: target.branch };
    setExpanded({ index: target.index, submitCountAtInsertion: submitCount });
    onChange(insertAt(steps, target.index, step));
  }

  function removeStep(index: number): void {
    replaceSteps(stepList.removeStep(steps, index));
    showMessage(t('workflows.stepRemoved'), () => replaceSteps(steps));
  }

  function listRecordKinds(index: number): string[] {
    const createdKinds = steps.slice(0, index).map(({ type }) => type.replace('create_', ''));
    return [...recordKinds, ...createdKinds];
  }

  function renderFields(step: WorkflowStep, index: number): ReactNode {
    const changeParams = (params: ActionParams) =>
      onChange(steps.map((each) => (each === step ? { ...step, params } : each)));
    const definition = catalog.actions.find(({ type }) => type === step.type);
    if (!definition) return <OptionFields {...step} catalog={catalog} onChange={changeParams} />;
    return (
      <ActionStepFields
        {...{ catalog, definition }}
        params={step.params}
        recordKinds={listRecordKinds(index)}
        onChange={changeParams}
      />
    );
  }

  function renderConnector(index: number, branch: stepList.Branch, isLast: boolean): ReactNode {
    const label = isLast
      ? t(`workflows.addStepTo.${branch || 'end'}`)
      : t('workflows.insertStep', { number: index + 1 });
    return <StepConnector {...{ label, isLast }} onPress={() => chooseType(index, branch)} />;
  }

  function renderGroup(branch: stepList.Branch, parentIndex = -1): ReactNode {
    const indexes = stepList.listIndexes(steps, branch, parentIndex);
    const cards = indexes.map((index, position) => {
      const step = steps[index] as WorkflowStep;
      const summary = summarizeStep(catalog, step, t);
      const amountText = describeAmount(catalog, step, listRecordKinds(index), currency, t);
      const menu = (
        <ItemMenuButton
          title={summary.title}
          index={position}
          count={indexes.length}
          onMove={(_from, to) =>
            replaceSteps(stepList.swapSteps(steps, index, indexes[to] ?? index))
          }
          onRemove={() => removeStep(index)}
        />
      );
      return (
        <Fragment key={index}>
          <StepCard
            {...summary}
            description={joinDetails(amountText, summary.description)}
            error={index === expandedIndex && isErrorDeferred ? undefined : getError(index)}
            menu={menu}
            onPress={() => setExpanded(index === expandedIndex ? undefined : { index })}
          >
            {index === expandedIndex && renderFields(step, index)}
          </StepCard>
          {step.type === 'branch' &&
            !branch &&
            (['yes', 'no'] as const).map((side) => (
              <BranchGroup key={side} side={side}>
                {renderGroup(side, index)}
              </BranchGroup>
            ))}
          {renderConnector(
            stepList.getEndIndex(steps, index),
            branch,
            position === indexes.length - 1,
          )}
        </Fragment>
      );
    });
    // The steps of the `no` side follow those of the `yes` side.
    const startIndex = branch === 'no' ? stepList.getEndIndex(steps, parentIndex) : parentIndex + 1;
    return (
      <>
        {renderConnector(indexes[0] ?? startIndex, branch, indexes.length === 0)}
        {cards}
      </>
    );
  }

  const types = [...catalog.steps, ...catalog.actions].filter(
    ({ type }) => !(target.branch && type === 'branch'),
  );
  return (
    <View>
      {renderGroup('')}
      <OptionSheet
        {...typeSheet.props}
        title={t('workflows.addStepTo.end')}
        options={types.map(({ type, label, icon }) => ({
          value: type,
          label,
          leading: <IconTile icon={icon as IconName} tone={getStepTone(type)} />,
        }))}
        onSelect={insertStep}
      />
    </View>
  );
}
