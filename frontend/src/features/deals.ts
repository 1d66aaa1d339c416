import { dealsResource } from '../resources/deals';
import { pipelinesResource } from '../resources/pipelines';
import type { TimelineEntry } from '../services/generated/api';
import { formatShortMoney } from '../utils/money';
import { TEAM_ROLES } from '../utils/roles';
import { joinDetails } from '../utils/text';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Deal: { id: string };
    DealForm: { id?: string; contactId?: string; stageId?: string } | undefined;
    PipelineForm: { id?: string } | undefined;
  }
}

function describeDeal({ data }: TimelineEntry): string {
  return joinDetails(
    String(data.title),
    formatShortMoney(String(data.value), String(data.currency)),
    typeof data.lostReason === 'string' && data.lostReason,
  );
}

export const dealsFeature: Feature = {
  resources: [pipelinesResource, dealsResource],
  dependentTags: { deals: ['pipelines', 'contacts'], contacts: ['deals'] },
  tabs: [
    {
      name: 'Deals',
      path: 'deals',
      labelKey: 'deals.title',
      icon: 'view-column-outline',
      activeIcon: 'view-column',
      roles: TEAM_ROLES,
      order: 30,
      getComponent: () => require('../screens/deals/BoardScreen').default,
    },
  ],
  screens: [
    {
      name: 'Deal',
      path: 'deals/:id',
      resourceName: 'deals',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/deals/DealScreen').default,
    },
    {
      name: 'DealForm',
      path: 'deal-form/:id?',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/deals/DealFormScreen').default,
    },
    {
      name: 'PipelineForm',
      path: 'pipelines/:id?',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/deals/PipelineFormScreen').default,
    },
  ],
  slots: [
    {
      slot: 'homeKpi',
      roles: TEAM_ROLES,
      order: 20,
      getComponent: () => require('../components/deals/OpenDealsKpi').default,
    },
  ],
  contactTabs: [
    {
      labelKey: 'deals.title',
      roles: TEAM_ROLES,
      order: 30,
      getComponent: () => require('../components/deals/ContactDealsTab').default,
    },
  ],
  timelineRows: {
    'deal.created': (entry, t) => ({
      icon: 'view-column',
      tone: 'info',
      title: t('deals.events.created'),
      subtitle: describeDeal(entry),
    }),
    'deal.moved': (entry, t) => ({
      icon: 'view-column',
      tone: 'info',
      title: t('deals.events.moved', { stage: entry.data.stageName }),
      subtitle: describeDeal(entry),
    }),
    'deal.won': (entry, t) => ({
      icon: 'trophy',
      tone: 'success',
      title: t('deals.events.won'),
      subtitle: describeDeal(entry),
    }),
    'deal.lost': (entry, t) => ({
      icon: 'close',
      tone: 'error',
      title: t('deals.events.lost'),
      subtitle: describeDeal(entry),
    }),
  },
};
