import { type ApiError, toApiError } from '../../services/apiError';
import { api } from '../../services/generated/api';

/** Longer than the server waits for a provider, so that a slow provider is not shown as offline. */
const TEST_TIMEOUT_MS = 120_000;

const { useProvidersTestCreateMutation } = api.enhanceEndpoints({
  endpoints: {
    providersTestCreate: {
      query: ({ id }) => ({
        url: `/providers/${id}/test`,
        method: 'POST',
        timeout: TEST_TIMEOUT_MS,
      }),
    },
  },
});

interface ProviderTest {
  isRunning: boolean;
  hasPassed: boolean;
  error: ApiError | undefined;
  startTest(): void;
}

/** Screens share the state of a provider's test: the form starts it, and the next one shows it. */
export function useProviderTest(id: string): ProviderTest {
  const [testProvider, state] = useProvidersTestCreateMutation({ fixedCacheKey: `test-${id}` });
  return {
    isRunning: state.isLoading,
    hasPassed: state.isSuccess,
    error: state.error && toApiError(state.error),
    startTest: () => void testProvider({ id }),
  };
}
