import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { AuthLayout } from './AuthLayout';
import { CodeField, useCodeForm } from './CodeField';
import type { LinkRequest } from './EmailStep';

interface CodeStepProps {
  request: LinkRequest;
  onBack(): void;
}

export function CodeStep({ request: { email, serverUrl }, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useCodeForm();
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const { runAction, isRunning } = useOnlineAction();
  const signIn = () => submitForm(({ code }) => session.signIn(serverUrl, { email, code }));
  const sendLink = () => session.createClient(serverUrl, null).post('/auth/magic', { email });
  // No navigator is mounted yet, so Android's back button would close the app.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
  return (
    <AuthLayout title={t('auth.checkEmail')} message={t('auth.linkSent', { email })}>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <CodeField control={form.control} onSubmit={signIn} />
      <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={signIn} />
      <Button
        variant="outlined"
        label={t('auth.resend')}
        isLoading={isRunning}
        onPress={() => void runAction(sendLink, t('auth.resent'))}
      />
      <Button variant="text" label={t('auth.otherEmail')} onPress={onBack} />
    </AuthLayout>
  );
}
