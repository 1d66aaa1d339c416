import type { WorkflowStep } from '../../services/generated/api';

export const MAX_STEP_COUNT = 50;

export type Branch = WorkflowStep['branch'];

/** Returns the index after the step at `index` and, for a `branch` step, after both its sides. */
export function getEndIndex(steps: WorkflowStep[], index: number): number {
  if (steps[index]?.type !== 'branch') return index + 1;
  const nextIndex = steps.findIndex((step, each) => each > index && !step.branch);
  return nextIndex === -1 ? steps.length : nextIndex;
}

/** Lists the indexes of the top-level steps, or of one side of the step at `parentIndex`. */
export function listIndexes(steps: WorkflowStep[], branch: Branch, parentIndex = -1): number[] {
  const endIndex = branch ? getEndIndex(steps, parentIndex) : steps.length;
  return steps.flatMap((step, index) => {
    // The API can store a step with a branch but no parent. It shows at the top level.
    const topLevelStep = steps.slice(0, index + 1).findLast((each) => !each.branch);
    const side = topLevelStep?.type === 'branch' ? step.branch : '';
    return index > parentIndex && index < endIndex && side === branch ? [index] : [];
  });
}

export function removeStep(steps: WorkflowStep[], index: number): WorkflowStep[] {
  return [...steps.slice(0, index), ...steps.slice(getEndIndex(steps, index))];
}

/** Swaps two siblings. A `branch` step moves together with its sides. */
export function swapSteps(steps: WorkflowStep[], index: number, otherIndex: number) {
  const [first, second] = [Math.min(index, otherIndex), Math.max(index, otherIndex)];
  const [firstEnd, secondEnd] = [getEndIndex(steps, first), getEndIndex(steps, second)];
  return [
    ...steps.slice(0, first),
    ...steps.slice(second, secondEnd),
    ...steps.slice(firstEnd, second),
    ...steps.slice(first, firstEnd),
    ...steps.slice(secondEnd),
  ];
}

export function hasEmailStep(steps: Pick<WorkflowStep, 'type'>[]): boolean {
  return steps.some(({ type }) => type === 'send_email');
}
