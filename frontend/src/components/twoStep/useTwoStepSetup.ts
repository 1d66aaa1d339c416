import type { AxiosInstance } from 'axios';
import { useState } from 'react';

import type { Authenticator, RecoveryCodes } from '../../services/generated/api';

interface SetupState {
  authenticator?: Authenticator;
  recoveryCodes?: string[];
}

/** Holds the secrets in component state only, so that no cache or storage keeps them. */
export function useTwoStepSetup(client: AxiosInstance) {
  const [state, setState] = useState<SetupState>({});
  return {
    ...state,
    async startSetup(): Promise<void> {
      const { data } = await client.post<Authenticator>('/me/two-step/authenticator');
      setState({ authenticator: data });
    },
    async confirmCode(values: { code: string }): Promise<void> {
      setState((await client.post<RecoveryCodes>('/me/two-step', values)).data);
    },
    async replaceRecoveryCodes(): Promise<void> {
      setState((await client.post<RecoveryCodes>('/me/two-step/recovery-codes')).data);
    },
    clearSecrets: () => setState({}),
  };
}
