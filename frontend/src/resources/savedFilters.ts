import type {
  SavedFilter,
  SavedFilterRequest,
  SavedFiltersListApiArg,
} from '../services/generated/api';
import { type Resource, TIMESTAMP_ORDERINGS } from '../store/resource';

export const savedFiltersResource: Resource<
  SavedFilter,
  SavedFiltersListApiArg,
  SavedFilterRequest
> = {
  name: 'saved-filters',
  defaults: { name: '', filters: {} },
  getLabel: (savedFilter) => savedFilter.name,
  orderings: TIMESTAMP_ORDERINGS,
  defaultOrdering: 'createdAt',
  fieldLabelsKey: 'contacts.filters.fields',
};
