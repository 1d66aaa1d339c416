import type { Site, SiteRequestWrite, SitesListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { DEFAULT_SITE_COLOR } from '../styles/siteThemes';
import { includesText } from '../utils/text';

export const sitesResource: Resource<Site, SitesListApiArg, SiteRequestWrite> = {
  name: 'sites',
  defaults: {
    name: '',
    slug: '',
    published: true,
    theme: 'modern',
    font: 'theme',
    color: DEFAULT_SITE_COLOR,
    logoId: null,
    logoUrl: null,
    footerText: '',
    customDomain: '',
    domainVerified: false,
    dnsRecords: [],
    publicUrl: '',
    pageCount: 0,
    publishedPageCount: 0,
    viewCount: 0,
    submissionCount: 0,
  },
  getLabel: (site) => site.name,
  filters: { search: (site, search) => includesText(site.name, search) },
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: '-createdAt',
  formRoute: 'SiteForm',
  fieldLabelsKey: 'sites.fields',
};
