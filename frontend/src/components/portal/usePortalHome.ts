import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';

export function usePortalHome() {
  return useCachedQuery(api.endpoints.portalHomeRetrieve, undefined);
}
