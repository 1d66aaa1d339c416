import { useCachedQuery } from '../../hooks/useCachedQuery';
import { api } from '../../services/generated/api';

export function useAiSettings() {
  return useCachedQuery(api.endpoints.aiSettingsRetrieve, undefined);
}
