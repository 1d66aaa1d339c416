import { useIdTokenAuthRequest } from 'expo-auth-session/providers/google';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useSession } from '../../contexts/SessionContext';
import type { GoogleClientIds } from '../../services/generated/api';
import { Button } from '../common/Button';

function ConfiguredButton({ serverUrl, clientId }: { serverUrl: string; clientId: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showError } = useFeedback();
  const [request, response, prompt] = useIdTokenAuthRequest({ clientId });

  // On phones the ID token arrives in the hook's response, after a code exchange.
  useEffect(() => {
    if (response?.type === 'error') showError(response.error);
    const idToken = response?.type === 'success' && response.params.id_token;
    if (idToken) session.signIn(serverUrl, { idToken }).catch(showError);
  }, [response, session, serverUrl, showError]);

  return (
    <Button
      variant="outlined"
      icon="google"
      label={t('auth.google')}
      disabled={!request}
      onPress={() => void prompt().catch(showError)}
    />
  );
}

interface GoogleSignInButtonProps {
  serverUrl: string;
  clientIds: GoogleClientIds;
}

/** Renders nothing unless the server has a client id for this platform. */
export function GoogleSignInButton({ serverUrl, clientIds }: GoogleSignInButtonProps) {
  const clientId = Platform.select({ ios: clientIds.ios, android: clientIds.android });
  return clientId ? <ConfiguredButton serverUrl={serverUrl} clientId={clientId} /> : null;
}
