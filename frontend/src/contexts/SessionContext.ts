import { useSyncExternalStore } from 'react';

import type { Session, SessionState } from '../store/session';
import { createRequiredContext } from './createRequiredContext';

export const [SessionProvider, useSession] = createRequiredContext<Session>('session');

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.getState);
}
