import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { useSession } from '../../contexts/SessionContext';
import { useSignOut } from '../../hooks/useSignOut';
import { type ApiError, toApiError } from '../../services/apiError';
import { LoadingScreen } from './LoadingScreen';

/** The step between signing in and choosing an organization. */
export function MembershipsLoader() {
  const { t } = useTranslation();
  const session = useSession();
  const signOut = useSignOut();
  const [error, setError] = useState<ApiError>();
  const loadMemberships = useCallback(() => {
    session.refreshAccount().catch((cause) => setError(toApiError(cause)));
  }, [session]);
  useEffect(loadMemberships, [loadMemberships]);
  return (
    <LoadingScreen error={error} onRetry={loadMemberships}>
      <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
    </LoadingScreen>
  );
}
