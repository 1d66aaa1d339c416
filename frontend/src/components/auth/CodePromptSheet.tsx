import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../../contexts/SessionContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { toApiError } from '../../services/apiError';
import type { CodePrompt } from '../../store/codePrompts';
import type { Tone } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { CodeField, useCodeForm } from './CodeField';

function CodeForm({ prompt, isRecoveryCode }: { prompt: CodePrompt; isRecoveryCode: boolean }) {
  const { t } = useTranslation();
  const { user } = useSessionState();
  const form = useCodeForm(isRecoveryCode);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const submitCode = () => submitForm(({ code }) => prompt.submitCode(code));
  const source = isRecoveryCode ? 'recovery' : prompt.method;
  return (
    <>
      <Text color="secondary">{t(`twoStep.prompts.${source}`, { email: user?.email })}</Text>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <CodeField
        control={form.control}
        isRecoveryCode={isRecoveryCode}
        autoFocus
        onSubmit={submitCode}
      />
      <Button label={t('twoStep.verify')} isLoading={isSubmitting} onPress={submitCode} />
    </>
  );
}

/** Reports its outcome in the sheet, which covers the snackbar. */
function ResendButton({ onResend }: { onResend(): Promise<unknown> }) {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const [outcome, setOutcome] = useState<{ tone: Tone; message: string }>();

  async function resendCode(): Promise<void> {
    setIsSending(true);
    await onResend().then(
      () => setOutcome({ tone: 'success', message: t('twoStep.codeResent') }),
      (error) => setOutcome({ tone: 'error', message: toApiError(error).message }),
    );
    setIsSending(false);
  }

  return (
    <>
      {outcome && <Notice {...outcome} />}
      <Button variant="text" label={t('auth.resend')} isLoading={isSending} onPress={resendCode} />
    </>
  );
}

function PromptContent({ prompt }: { prompt: CodePrompt }) {
  const { t } = useTranslation();
  const [isRecoveryCode, setIsRecoveryCode] = useState(false);
  return (
    <>
      <CodeForm key={String(isRecoveryCode)} prompt={prompt} isRecoveryCode={isRecoveryCode} />
      {prompt.resendCode && <ResendButton onResend={prompt.resendCode} />}
      {prompt.method === 'authenticator' && (
        <Button
          variant="text"
          label={t(isRecoveryCode ? 'twoStep.useAuthenticator' : 'twoStep.useRecoveryCode')}
          onPress={() => setIsRecoveryCode(!isRecoveryCode)}
        />
      )}
    </>
  );
}

/** Asks for the second factor of a sign-in, or for a code before a sensitive action. */
export function CodePromptSheet() {
  const { t } = useTranslation();
  const { subscribe, getState, cancelPrompt } = useSession().codePrompts;
  const { prompt, promptCount, isVisible } = useSyncExternalStore(subscribe, getState);
  if (!prompt) return null;
  return (
    <Sheet
      variant="padded"
      isVisible={isVisible}
      title={t(prompt.purpose === 'signIn' ? 'twoStep.title' : 'twoStep.confirmIdentity')}
      onClose={cancelPrompt}
    >
      <PromptContent key={promptCount} prompt={prompt} />
    </Sheet>
  );
}
