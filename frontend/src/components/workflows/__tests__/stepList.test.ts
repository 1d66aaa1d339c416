import type { WorkflowStep } from '../../../services/generated/api';
import { type Branch, listIndexes, removeStep, swapSteps } from '../stepList';

const buildStep = (type: string, branch: Branch = ''): WorkflowStep => ({
  type,
  branch,
  params: {},
});
const joinTypes = (steps: WorkflowStep[]) => steps.map(({ type }) => type).join(' ');
const STEPS = [
  buildStep('first'),
  buildStep('branch'),
  buildStep('yes', 'yes'),
  buildStep('no', 'no'),
  buildStep('last'),
];

test('a branch step moves with both sides', () => {
  expect(joinTypes(swapSteps(STEPS, 1, 4))).toBe('first last branch yes no');
});

test('removing a branch step removes both sides', () => {
  expect(joinTypes(removeStep(STEPS, 1))).toBe('first last');
});

test('each step is listed in its own group', () => {
  const groups = [
    listIndexes(STEPS, ''),
    listIndexes(STEPS, 'yes', 1),
    listIndexes(STEPS, 'no', 1),
  ];
  expect(groups).toEqual([[0, 1, 4], [2], [3]]);
});

test('a step with a branch but no parent is listed at the top level', () => {
  expect(listIndexes([buildStep('first'), buildStep('orphan', 'yes')], '')).toEqual([0, 1]);
});
