import { campaignsResource, type StatName } from '../resources/campaigns';
import { TEAM_ROLES } from '../utils/roles';
import type { Feature } from './types';

declare module '../navigation/routes' {
  interface RouteParams {
    Campaigns: undefined;
    Campaign: { id: string };
    CampaignForm: { id?: string } | undefined;
    CampaignRecipients: { id: string; stat?: StatName };
  }
}

export const campaignsFeature: Feature = {
  resources: [campaignsResource],
  // The audience count and the preview are read from contacts.
  dependentTags: { contacts: ['campaigns'] },
  screens: [
    {
      name: 'Campaigns',
      path: 'campaigns',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/campaigns/CampaignsScreen').default,
    },
    {
      name: 'Campaign',
      path: 'campaigns/:id',
      resourceName: 'campaigns',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/campaigns/CampaignScreen').default,
    },
    {
      name: 'CampaignForm',
      path: 'campaign-form/:id?',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/campaigns/CampaignFormScreen').default,
    },
    {
      name: 'CampaignRecipients',
      path: 'campaigns/:id/recipients',
      roles: TEAM_ROLES,
      getComponent: () => require('../screens/campaigns/CampaignRecipientsScreen').default,
    },
  ],
  menuItems: [
    {
      section: 'grow',
      route: 'Campaigns',
      labelKey: 'campaigns.title',
      icon: 'bullhorn',
      tone: 'warning',
      roles: TEAM_ROLES,
      order: 10,
    },
  ],
  timelineRows: {
    'campaign.message_sent': ({ data }, t) => ({
      icon: 'bullhorn',
      tone: 'warning',
      title: t(data.channel === 'sms' ? 'campaigns.events.smsSent' : 'campaigns.events.emailSent'),
      subtitle: String(data.name),
    }),
  },
};
