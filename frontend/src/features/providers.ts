import type { Provider } from '../services/generated/api';
import { ADMIN_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Providers: undefined;
    Provider: { id: string };
    ProviderForm: { kind: Provider['kind'] };
  }
}

export const providersFeature: Feature = {
  screens: [
    {
      name: 'Providers',
      path: 'providers',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/providers/ProvidersScreen').default,
    },
    {
      name: 'Provider',
      path: 'providers/:id',
      resourceName: 'providers',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/providers/ProviderScreen').default,
    },
    {
      name: 'ProviderForm',
      path: 'provider-form/:kind',
      roles: ADMIN_ROLES,
      getComponent: () => require('../screens/providers/ProviderFormScreen').default,
    },
  ],
};
