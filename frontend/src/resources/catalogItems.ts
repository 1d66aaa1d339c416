import type {
  CatalogItem,
  CatalogItemRequest,
  CatalogItemsListApiArg,
} from '../services/generated/api';
import type { Resource } from '../store/resource';
import { TEAM_ROLES } from '../utils/roles';
import { foldText, includesText } from '../utils/text';

export const catalogItemsResource: Resource<
  CatalogItem,
  CatalogItemsListApiArg,
  CatalogItemRequest
> = {
  name: 'catalog-items',
  defaults: { desc: '', unitPrice: '0', taxRate: '0' },
  getLabel: (item) => item.desc,
  filters: { search: (item, search) => includesText(item.desc, search) },
  orderings: { desc: (item) => foldText(item.desc) },
  defaultOrdering: 'desc',
  formRoute: 'CatalogItemForm',
  fieldLabelsKey: 'finance.fields',
  workingSet: { roles: TEAM_ROLES, maxCount: 200, getParams: () => ({}) },
};
