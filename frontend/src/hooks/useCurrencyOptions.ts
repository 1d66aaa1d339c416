import type { Option } from '../components/common/OptionSheet';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { api } from '../services/generated/api';
import { useCachedQuery } from './useCachedQuery';

/** Lists every currency, after the organization's and `currentCode`. */
export function useCurrencyOptions(currentCode: string): Option<string>[] {
  const { organization } = useWorkspace();
  const { data } = useCachedQuery(api.endpoints.regionsRetrieve, undefined);
  const names = new Map(data?.currencies.map(({ code, name }) => [code, name]));
  const codes = new Set([organization.currency, currentCode, ...names.keys()].filter(Boolean));
  return [...codes].map((code) => ({ value: code, label: code, description: names.get(code) }));
}
