import type { Page, PageRequestWrite, PagesListApiArg } from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';
import { includesText } from '../utils/text';

const MAX_PAGE_COUNT = 100;

/** Lists every page of a site in one request. */
export const getSitePagesParams = (siteId: string) => ({ siteId, limit: MAX_PAGE_COUNT });

export const pagesResource: Resource<Page, PagesListApiArg, PageRequestWrite> = {
  name: 'pages',
  defaults: {
    siteId: '',
    path: '',
    title: '',
    description: '',
    navigationLabel: '',
    position: 0,
    socialImageId: null,
    socialImageUrl: null,
    blocks: [],
    published: false,
    hasUnpublishedChanges: false,
    publicUrl: '',
    viewCount: 0,
    submissionCount: 0,
  },
  getLabel: (page) => page.title,
  filters: { search: (page, search) => includesText(page.title, search) },
  orderings: { ...TIMESTAMP_ORDERINGS, position: (page) => page.position },
  defaultOrdering: 'position',
  formRoute: 'PageEditor',
  fieldLabelsKey: 'sites.fields',
};
