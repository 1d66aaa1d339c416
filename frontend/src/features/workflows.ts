import { workflowsResource } from '../resources/workflows';
import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Workflows: undefined;
    WorkflowRecipes: undefined;
    Workflow: { id?: string; recipeKey?: string } | undefined;
    WorkflowRuns: { id: string };
    WorkflowRun: { id: string };
  }
}

export const workflowsFeature: Feature = {
  resources: [workflowsResource],
  dependentTags: { workflows: ['workflow-runs'], forms: ['workflow-catalog'] },
  screens: [
    {
      name: 'Workflows',
      path: 'workflows',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/workflows/WorkflowsScreen').default,
    },
    {
      name: 'WorkflowRecipes',
      path: 'workflow-recipes',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/workflows/RecipesScreen').default,
    },
    {
      name: 'Workflow',
      path: 'workflow-editor/:id?',
      resourceName: 'workflows',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/workflows/WorkflowEditorScreen').default,
    },
    {
      name: 'WorkflowRuns',
      path: 'workflows/:id/runs',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/workflows/RunsScreen').default,
    },
    {
      name: 'WorkflowRun',
      path: 'workflow-runs/:id',
      resourceName: 'workflow-runs',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/workflows/RunScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'deliver',
      route: 'Workflows',
      labelKey: 'workflows.title',
      icon: 'sitemap',
      tone: 'violet',
      roles: TEAM_ROLES,
      order: 30,
    },
  ],
};
