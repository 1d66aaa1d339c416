import { useEffect, useState } from 'react';

import { useSession } from '../contexts/SessionContext';
import type { SignInOptions } from '../services/generated/api';

/** Long enough that a half-typed address is not requested. */
const DELAY_MS = 800;

/** Fetches a server's sign-in methods other than email. */
export function useSignInOptions(serverUrl: string): SignInOptions | undefined {
  const session = useSession();
  const [optionsByUrl, setOptionsByUrl] = useState<Record<string, SignInOptions>>({});
  useEffect(() => {
    if (!serverUrl) return undefined;
    const loadOptions = () =>
      session
        .createClient(serverUrl, null)
        .get<SignInOptions>('/auth/options')
        .then(({ data }) => setOptionsByUrl((known) => ({ ...known, [serverUrl]: data })))
        // Requesting the link reports an unreachable server.
        .catch(() => undefined);
    const timer = setTimeout(
      loadOptions,
      serverUrl === session.getState().serverUrl ? 0 : DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [session, serverUrl]);
  return optionsByUrl[serverUrl];
}
