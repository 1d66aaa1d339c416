import { pagesResource } from '../resources/pages';
import { sitesResource } from '../resources/sites';
import type { Block } from '../services/generated/api';
import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Sites: undefined;
    NewSite: undefined;
    Site: { id: string };
    SiteForm: { id: string };
    SiteDomain: { id: string };
    PageEditor: { id: string };
    PageForm: { siteId: string; id?: string };
    PageDraft: { id: string };
    /** `id` is the page's. It edits `blockId`, or else inserts a block of `type` at `index`. */
    BlockForm: { id: string; blockId?: string; type?: Block['type']; index?: number };
  }
}

export const sitesFeature: Feature = {
  resources: [sitesResource, pagesResource],
  dependentTags: { sites: ['pages'], pages: ['sites'], providers: ['page-templates'] },
  screens: [
    {
      name: 'Sites',
      path: 'sites',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/SitesScreen').default,
    },
    {
      name: 'NewSite',
      path: 'new-site',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/NewSiteScreen').default,
    },
    {
      name: 'Site',
      path: 'sites/:id',
      resourceName: 'sites',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/SiteScreen').default,
    },
    {
      name: 'SiteForm',
      path: 'site-form/:id',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/SiteFormScreen').default,
    },
    {
      name: 'SiteDomain',
      path: 'site-domain/:id',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/SiteDomainScreen').default,
    },
    {
      name: 'PageEditor',
      path: 'pages/:id',
      resourceName: 'pages',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/PageEditorScreen').default,
    },
    {
      name: 'PageForm',
      path: 'page-form/:siteId/:id?',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/PageFormScreen').default,
    },
    {
      name: 'PageDraft',
      path: 'page-draft/:id',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/PageDraftScreen').default,
    },
    {
      name: 'BlockForm',
      path: 'block-form/:id',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/sites/BlockFormScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'grow',
      route: 'Sites',
      labelKey: 'sites.title',
      icon: 'web',
      tone: 'warning',
      roles: TEAM_ROLES,
      order: 20,
    },
  ],
};
