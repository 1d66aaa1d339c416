import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { type CodeValues, useCodeForm } from '../../components/auth/CodeField';
import { OrganizationSheet } from '../../components/auth/OrganizationSheet';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { AuthenticatorSteps } from '../../components/twoStep/AuthenticatorSteps';
import { RecoveryCodeList } from '../../components/twoStep/RecoveryCodeList';
import { useTwoStepSetup } from '../../components/twoStep/useTwoStepSetup';
import { useSession, useSessionState } from '../../contexts/SessionContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useSignOut } from '../../hooks/useSignOut';
import type { Authenticator } from '../../services/generated/api';

interface SetupStepProps {
  authenticator: Authenticator;
  onSubmit(values: CodeValues): Promise<void>;
  onCancel(): void;
}

function SetupStep({ authenticator, onSubmit, onCancel }: SetupStepProps) {
  const { t } = useTranslation();
  const form = useCodeForm();
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form);
  return (
    <AuthLayout title={t('twoStep.title')}>
      <AuthenticatorSteps authenticator={authenticator} control={form.control} />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        label={t('twoStep.turnOn')}
        isLoading={isSubmitting}
        onPress={() => submitForm(onSubmit)}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </AuthLayout>
  );
}

/** Stands in for the workspace until the user has the second factor that it requires. */
export function TwoStepRequiredScreen({ organizationName }: { organizationName: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const { memberships } = useSessionState();
  const setup = useTwoStepSetup(session.createClient());
  const start = useOnlineAction();
  const refresh = useOnlineAction();
  const organizationSheet = useDisclosure();
  const signOut = useSignOut();
  const refreshProps = {
    isLoading: refresh.isRunning,
    onPress: () => void refresh.runAction(session.refreshAccount),
  };

  if (setup.recoveryCodes) {
    return (
      <AuthLayout title={t('twoStep.recoveryCodes')}>
        <RecoveryCodeList codes={setup.recoveryCodes} />
        <Button label={t('twoStep.saved')} {...refreshProps} />
      </AuthLayout>
    );
  }
  if (setup.authenticator) {
    return (
      <SetupStep
        authenticator={setup.authenticator}
        onSubmit={setup.confirmCode}
        onCancel={setup.clearSecrets}
      />
    );
  }
  return (
    <AuthLayout
      title={t('twoStep.title')}
      message={t('twoStep.required', { name: organizationName })}
    >
      <Button
        label={t('twoStep.setUp')}
        isLoading={start.isRunning}
        onPress={() => void start.runAction(setup.startSetup)}
      />
      <Button variant="outlined" icon="refresh" label={t('auth.checkAgain')} {...refreshProps} />
      {memberships && memberships.length > 1 && (
        <Button
          variant="text"
          label={t('auth.switchOrganization')}
          onPress={organizationSheet.open}
        />
      )}
      <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
      <OrganizationSheet {...organizationSheet.props} />
    </AuthLayout>
  );
}
