import { tasksResource } from '../resources/tasks';
import { STAFF_ROLES, TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Tasks: undefined;
    TaskForm: { id?: string; contactId?: string; dealId?: string; title?: string } | undefined;
  }
}

export const tasksFeature: Feature = {
  resources: [tasksResource],
  screens: [
    {
      name: 'Tasks',
      path: 'tasks',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/tasks/TasksScreen').default,
    },
    {
      name: 'TaskForm',
      path: 'task-form/:id?',
      resourceName: 'tasks',
      roles: STAFF_ROLES,
      getComponent: () => require('../screens/tasks/TaskFormScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'work',
      route: 'Tasks',
      labelKey: 'tasks.title',
      icon: 'check-circle',
      tone: 'info',
      roles: STAFF_ROLES,
      order: 10,
    },
  ],
  slots: [
    {
      slot: 'dealSection',
      roles: TEAM_ROLES,
      order: 10,
      getComponent: () => require('../components/tasks/DealTasksSection').default,
    },
  ],
  contactTabs: [
    {
      labelKey: 'tasks.title',
      roles: TEAM_ROLES,
      order: 40,
      getComponent: () => require('../components/tasks/ContactTasksTab').default,
    },
  ],
  timelineRows: {
    'task.created': ({ data }, t) => ({
      icon: 'checkbox-marked-circle-plus-outline',
      tone: 'violet',
      title: t('tasks.added'),
      subtitle: String(data.title),
    }),
    'task.completed': ({ data }, t) => ({
      icon: 'check-circle',
      tone: 'success',
      title: t('tasks.completed'),
      subtitle: String(data.title),
    }),
    'task.reopened': ({ data }, t) => ({
      icon: 'restore',
      tone: 'neutral',
      title: t('tasks.reopened'),
      subtitle: String(data.title),
    }),
  },
};
