import type {
  ReportsActivityRecordsRetrieveApiArg,
  ReportsForecastDealsListApiArg,
  ReportsFunnelDealsListApiArg,
  ReportsOutcomesDealsListApiArg,
} from '../services/generated/api';
import type { DateRange } from '../utils/dateRanges';
import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

type DealListQuery =
  | ({ report: 'funnel' } & ReportsFunnelDealsListApiArg)
  | ({ report: 'forecast' } & ReportsForecastDealsListApiArg)
  | ({ report: 'outcomes' } & ReportsOutcomesDealsListApiArg);

declare module '../navigation/routes' {
  interface RouteParams {
    Reports: undefined;
    ReportDeals: { title: string } & DateRange & DealListQuery;
    ReportActivity: { title: string } & DateRange & ReportsActivityRecordsRetrieveApiArg;
  }
}

const REPORTED_RESOURCES = [
  'contacts',
  'deals',
  'pipelines',
  'tasks',
  'notes',
  'calls',
  'meetings',
];

export const reportsFeature: Feature = {
  dependentTags: Object.fromEntries(REPORTED_RESOURCES.map((name) => [name, ['reports']])),
  screens: [
    {
      name: 'Reports',
      path: 'reports',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/reports/ReportsScreen').default,
    },
    {
      name: 'ReportDeals',
      path: 'reports/:report/deals',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/reports/ReportDealsScreen').default,
    },
    {
      name: 'ReportActivity',
      path: 'reports/activity/records/:kind',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/reports/ReportActivityScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'grow',
      route: 'Reports',
      labelKey: 'reports.title',
      icon: 'chart-box',
      tone: 'warning',
      roles: TEAM_ROLES,
      order: 90,
    },
  ],
};
