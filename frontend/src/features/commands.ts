import { STAFF_ROLES } from '../utils/roles';
import type { Feature } from './types';

export const commandsFeature: Feature = {
  slots: [
    {
      slot: 'homeHeader',
      order: 10,
      roles: STAFF_ROLES,
      getComponent: () => require('../components/commands/CommandBar').CommandBar,
    },
  ],
};
