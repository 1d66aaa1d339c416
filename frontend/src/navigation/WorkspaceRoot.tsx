import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { WorkspaceProvider } from '../contexts/WorkspaceContext';
import { LoadingScreen } from '../screens/auth/LoadingScreen';
import { type ApiError, toApiError } from '../services/apiError';
import type { Membership, User } from '../services/generated/api';
import { openWorkspace, type Workspace } from '../store/workspace';
import { AppNavigator } from './AppNavigator';

interface WorkspaceRootProps {
  user: User;
  membership: Membership;
}

/** Keeps one workspace open. Its parent remounts it when the user or the membership changes. */
export function WorkspaceRoot({ user, membership }: WorkspaceRootProps) {
  const services = useServices();
  const session = useSession();
  const [workspace, setWorkspace] = useState<Workspace>();
  const [error, setError] = useState<ApiError>();
  const [attemptCount, setAttemptCount] = useState(0);
  const { organization, role } = membership;

  const startOpening = useEffectEvent(() => openWorkspace(services, session, user.id, membership));
  useEffect(() => {
    const opening = startOpening();
    opening.then(setWorkspace, (cause) => setError(toApiError(cause)));
    return () => {
      opening.then((opened) => opened.close()).catch(() => undefined);
    };
  }, [attemptCount]);

  useEffect(() => {
    if (user.lastOrgId === organization.id) return;
    // Offline, the phone still remembers its own choice.
    session.updateUser({ lastOrgId: organization.id }).catch(() => undefined);
  }, [session, user.lastOrgId, organization.id]);

  const activeWorkspace = useMemo(
    () => workspace && { ...workspace, user, organization, role },
    [workspace, user, organization, role],
  );
  if (!activeWorkspace) {
    return <LoadingScreen error={error} onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <Provider store={activeWorkspace.store}>
      <WorkspaceProvider value={activeWorkspace}>
        <AppNavigator />
      </WorkspaceProvider>
    </Provider>
  );
}
