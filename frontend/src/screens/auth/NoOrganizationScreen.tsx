import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { DeletionCard } from '../../components/settings/DeletionCard';
import { useSession, useSessionState } from '../../contexts/SessionContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useSignInOptions } from '../../hooks/useSignInOptions';
import { useSignOut } from '../../hooks/useSignOut';

export function NoOrganizationScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { serverUrl, user } = useSessionState();
  const signUpUrl = useSignInOptions(serverUrl)?.signUpUrl;
  const { runAction, isRunning } = useOnlineAction();
  const openUrl = useOpenUrl();
  const signOut = useSignOut();
  const [isDeletionShown, setIsDeletionShown] = useState(Boolean(user?.deletionDueAt));
  return (
    <AuthLayout>
      <EmptyState
        isCompact
        icon="office-building-outline"
        title={t('auth.noOrganization')}
        message={t('auth.signedInAs', { email: user?.email })}
      />
      {signUpUrl && <Button label={t('auth.signUp')} onPress={() => openUrl(signUpUrl)} />}
      <Button
        variant="outlined"
        icon="refresh"
        label={t('auth.checkAgain')}
        isLoading={isRunning}
        onPress={() => void runAction(session.refreshAccount)}
      />
      <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
      {isDeletionShown ? (
        <DeletionCard
          subject="account"
          dueAt={user?.deletionDueAt ?? null}
          client={session.createClient()}
        />
      ) : (
        <Button
          variant="text"
          tone="neutral"
          label={t('settings.deletion.title')}
          onPress={() => setIsDeletionShown(true)}
        />
      )}
    </AuthLayout>
  );
}
