import { ADMIN_ROLES, TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    AiSettings: undefined;
  }
}

export const assistantFeature: Feature = {
  screens: [
    {
      name: 'AiSettings',
      path: 'ai-settings',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/assistant/AiSettingsScreen').default,
    },
  ],
  slots: [
    {
      slot: 'contactScoreAction',
      roles: TEAM_ROLES,
      order: 10,
      getComponent: () => require('../components/assistant/ContactSummary').default,
    },
  ],
  dependentTags: { providers: ['ai'] },
};
