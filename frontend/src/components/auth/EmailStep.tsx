import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useServices } from '../../contexts/ServicesContext';
import { useSession, useSessionState } from '../../contexts/SessionContext';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useSignInOptions } from '../../hooks/useSignInOptions';
import { i18n } from '../../i18n';
import { isInsecureServerUrl, normalizeServerUrl } from '../../utils/links';
import { createResolver, requiredEmail } from '../../utils/validation';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { TextField } from '../form/TextField';
import { AuthLayout } from './AuthLayout';
import { GoogleSignInButton } from './GoogleSignInButton';

const schema = v.object({
  email: requiredEmail,
  server: v.pipe(
    v.string(),
    v.check(
      (text) => Boolean(normalizeServerUrl(text)),
      () => i18n.t('auth.invalidServer'),
    ),
    v.check(
      (text) => !isInsecureServerUrl(text),
      () => i18n.t('auth.insecureServer'),
    ),
  ),
});

export interface LinkRequest {
  email: string;
  serverUrl: string;
}

interface EmailStepProps {
  previous?: LinkRequest;
  onSent(request: LinkRequest): void;
}

export function EmailStep({ previous, onSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { SignInFooter } = useServices();
  const session = useSession();
  const state = useSessionState();
  const openUrl = useOpenUrl();
  const form = useForm({
    resolver: createResolver(schema),
    defaultValues: {
      email: previous?.email ?? state.user?.email ?? '',
      server: previous?.serverUrl ?? state.serverUrl,
    },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  const serverUrl = normalizeServerUrl(useWatch({ control: form.control, name: 'server' }));
  const [isEditingServer, setIsEditingServer] = useState(
    serverUrl === '' || isInsecureServerUrl(serverUrl),
  );
  const { googleClientIds, signUpUrl } =
    useSignInOptions(isInsecureServerUrl(serverUrl) ? '' : serverUrl) ?? {};

  const sendLink = () =>
    submitForm(async ({ email }) => {
      await session.createClient(serverUrl, null).post('/auth/magic', { email });
      onSent({ email, serverUrl });
    });

  return (
    <AuthLayout title={t('auth.signIn')} message={t(state.user ? 'auth.expired' : 'auth.intro')}>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {isEditingServer && (
        <TextField
          control={form.control}
          name="server"
          kind="url"
          label={t('auth.server')}
          help={t('auth.serverHelp')}
        />
      )}
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="email"
        returnKeyType="send"
        label={t('auth.email')}
        onSubmitEditing={sendLink}
      />
      <Button label={t('auth.sendLink')} isLoading={isSubmitting} onPress={sendLink} />
      {googleClientIds && <GoogleSignInButton serverUrl={serverUrl} clientIds={googleClientIds} />}
      {signUpUrl && (
        <Button variant="outlined" label={t('auth.signUp')} onPress={() => openUrl(signUpUrl)} />
      )}
      {!isEditingServer && (
        <Button
          variant="text"
          tone="neutral"
          icon="server-outline"
          label={t('auth.changeServer', { server: serverUrl.replace(/^https?:\/\//, '') })}
          onPress={() => setIsEditingServer(true)}
        />
      )}
      {SignInFooter && <SignInFooter />}
    </AuthLayout>
  );
}
