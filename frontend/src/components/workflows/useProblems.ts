import { useEffect, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import {
  useWorkflowChecksCreateMutation,
  type WorkflowDefinitionRequest,
  type WorkflowProblem,
} from '../../services/generated/api';

/** Has the server check `definition`. Until it answers, and while offline, there are none. */
export function useProblems(definition: WorkflowDefinitionRequest): WorkflowProblem[] {
  const [checkDefinition] = useWorkflowChecksCreateMutation();
  const json = JSON.stringify(definition);
  const debouncedJson = useDebouncedValue(json);
  const [result, setResult] = useState<{ stepTypes: string; problems: WorkflowProblem[] }>();

  useEffect(() => {
    const workflowDefinitionRequest = JSON.parse(debouncedJson) as WorkflowDefinitionRequest;
    const stepTypes = joinStepTypes(workflowDefinitionRequest);
    let isCurrent = true;
    void checkDefinition({ workflowDefinitionRequest }).then(({ data }) => {
      if (isCurrent) setResult(data && { stepTypes, problems: data.problems });
    });
    return () => {
      isCurrent = false;
    };
  }, [debouncedJson, checkDefinition]);

  // After an insertion or a move, the indexes of an earlier result point to other steps.
  return result?.stepTypes === joinStepTypes(definition) ? result.problems : [];
}

function joinStepTypes({ steps }: WorkflowDefinitionRequest): string {
  return steps.map(({ type }) => type).join();
}
