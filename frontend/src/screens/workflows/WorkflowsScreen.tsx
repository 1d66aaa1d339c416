import { useTranslation } from 'react-i18next';

import { RecordListScreen } from '../../components/common/RecordListScreen';
import { WorkflowRow } from '../../components/workflows/WorkflowRow';
import { useAppNavigation } from '../../navigation/routes';
import { workflowsResource } from '../../resources/workflows';
import type { Workflow } from '../../services/generated/api';

const renderRow = (workflow: Workflow) => <WorkflowRow workflow={workflow} />;

export default function WorkflowsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RecordListScreen
      resource={workflowsResource}
      title={t('workflows.title')}
      fab={{
        label: t('workflows.workflow'),
        accessibilityLabel: t('workflows.add'),
        onPress: () => navigation.navigate('WorkflowRecipes'),
      }}
      empty={{
        icon: 'sitemap',
        title: t('workflows.emptyTitle'),
        message: t('workflows.emptyMessage'),
      }}
      renderRow={renderRow}
    />
  );
}
