import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { SkeletonSteps } from '../../components/common/SkeletonSteps';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { useCatalog } from '../../components/workflows/useCatalog';
import { WorkflowEditor } from '../../components/workflows/WorkflowEditor';
import { useRouteParams } from '../../navigation/routes';
import { workflowsResource } from '../../resources/workflows';

export default function WorkflowEditorScreen() {
  const { t } = useTranslation();
  const { id, recipeKey } = useRouteParams<'Workflow'>() ?? {};
  const title = t(id ? 'workflows.workflow' : 'workflows.new');
  return (
    <QueryScreen skeleton={<SkeletonSteps />} query={useCatalog()} title={title}>
      {(catalog) => (
        <RecordFormLoader
          skeleton={<SkeletonSteps />}
          resource={workflowsResource}
          id={id}
          title={title}
        >
          {(record) => (
            <WorkflowEditor
              {...{ catalog, record }}
              recipe={catalog.recipes.find(({ key }) => key === recipeKey)}
            />
          )}
        </RecordFormLoader>
      )}
    </QueryScreen>
  );
}
