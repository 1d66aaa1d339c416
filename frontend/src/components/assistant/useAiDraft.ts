import { useState } from 'react';

import { type ApiError, toApiError } from '../../services/apiError';

export interface AiDraftState<Draft> {
  /** What the user asks for. */
  request: string;
  draft: Draft | undefined;
  error: ApiError | undefined;
  isLoading: boolean;
  setRequest(request: string): void;
  /** A failure sets `error` and keeps the previous draft. */
  generateDraft(): Promise<void>;
  clearError(): void;
  clearDraft(): void;
}

export function useAiDraft<Draft>(
  fetchDraft: (request: string) => Promise<Draft>,
): AiDraftState<Draft> {
  const [request, setRequest] = useState('');
  const [draft, setDraft] = useState<Draft>();
  const [error, setError] = useState<ApiError>();
  const [isLoading, setIsLoading] = useState(false);
  return {
    request,
    draft,
    error,
    isLoading,
    setRequest,
    async generateDraft() {
      if (isLoading) return;
      setIsLoading(true);
      setError(undefined);
      try {
        setDraft(await fetchDraft(request.trim()));
      } catch (cause) {
        setError(toApiError(cause));
      } finally {
        setIsLoading(false);
      }
    },
    clearError: () => setError(undefined),
    clearDraft() {
      setDraft(undefined);
      setRequest('');
    },
  };
}
