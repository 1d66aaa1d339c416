/** Lets a request wait while the user types a code into CodePromptSheet. */
import type { AxiosInstance } from 'axios';

import type { Reauthentication } from '../services/generated/api';
import { createValueStore } from './valueStore';

export interface CodePrompt {
  purpose: 'signIn' | 'reauthentication';
  method: Reauthentication['method'];
  /** Rejects when the server refuses `code`, which leaves the prompt open. */
  submitCode(code: string): Promise<unknown>;
  resendCode?(): Promise<unknown>;
}

interface PromptState {
  /** Outlives `isVisible`, so that the sheet has content while it closes. */
  prompt?: CodePrompt;
  promptCount: number;
  isVisible: boolean;
}

export function createCodePrompts() {
  const { getState, subscribe, updateState } = createValueStore<PromptState>({
    promptCount: 0,
    isVisible: false,
  });
  let resolvePending: ((isAccepted: boolean) => void) | undefined;

  function cancelPrompt(): void {
    resolvePending?.(false);
    updateState({ isVisible: false });
  }

  /** Resolves with whether the server accepted a code before the user closed the prompt. */
  function promptForCode(prompt: CodePrompt): Promise<boolean> {
    cancelPrompt();
    return new Promise((resolve) => {
      resolvePending = resolve;
      async function submitCode(code: string): Promise<void> {
        await prompt.submitCode(code);
        resolve(true);
        if (resolvePending === resolve) updateState({ isVisible: false });
      }
      const promptCount = getState().promptCount + 1;
      updateState({ prompt: { ...prompt, submitCode }, promptCount, isVisible: true });
    });
  }

  async function reauthenticate(client: AxiosInstance): Promise<boolean> {
    const requestCode = () => client.post<Reauthentication>('/auth/reauthentication');
    const { method } = (await requestCode()).data;
    return promptForCode({
      purpose: 'reauthentication',
      method,
      submitCode: (code) => client.post('/auth/reauthentication/verify', { code }),
      resendCode: method === 'email' ? requestCode : undefined,
    });
  }

  return { getState, subscribe, cancelPrompt, promptForCode, reauthenticate };
}
