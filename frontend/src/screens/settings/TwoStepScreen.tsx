import { useTranslation } from 'react-i18next';

import { type CodeValues, useCodeForm } from '../../components/auth/CodeField';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryScreen } from '../../components/common/QueryScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SkeletonText } from '../../components/common/SkeletonText';
import { FormScreen } from '../../components/form/FormScreen';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { AuthenticatorSteps } from '../../components/twoStep/AuthenticatorSteps';
import { RecoveryCodeList } from '../../components/twoStep/RecoveryCodeList';
import { RequirementSection } from '../../components/twoStep/RequirementSection';
import { useTwoStepSetup } from '../../components/twoStep/useTwoStepSetup';
import { useSession } from '../../contexts/SessionContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import {
  api,
  type Authenticator,
  type TwoStep,
  useMeTwoStepDestroyMutation,
} from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { ADMIN_ROLES, STAFF_ROLES } from '../../utils/roles';

const LOW_RECOVERY_CODE_COUNT = 3;

interface SetupFormProps {
  authenticator: Authenticator;
  onSubmit(values: CodeValues): Promise<void>;
}

function SetupForm({ authenticator, onSubmit }: SetupFormProps) {
  const { t } = useTranslation();
  const form = useCodeForm();
  return (
    <FormScreen
      title={t('twoStep.title')}
      submitLabel={t('twoStep.turnOn')}
      form={form}
      // The recovery codes replace the form, so it does not navigate.
      onSubmit={(values) => onSubmit(values).then(() => () => undefined)}
    >
      <AuthenticatorSteps authenticator={authenticator} control={form.control} />
    </FormScreen>
  );
}

interface OverviewProps {
  status: TwoStep;
  onRefresh(): Promise<unknown>;
  onStart(): Promise<void>;
  onReplaceCodes(): Promise<void>;
}

function Overview({ status, onRefresh, onStart, onReplaceCodes }: OverviewProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { organization, role } = useWorkspace();
  const { runAction, runConfirmed, isRunning } = useConfirmedAction();
  const [destroyTwoStep] = useMeTwoStepDestroyMutation();
  const { isEnabled, recoveryCodeCount } = status;
  const isRequired = organization.requiresTwoStep && STAFF_ROLES.includes(role);

  const replaceCodes = () =>
    runConfirmed(
      {
        title: t('twoStep.replaceTitle'),
        message: t('twoStep.replaceMessage'),
        confirmLabel: t('twoStep.replace'),
      },
      onReplaceCodes,
    );
  const disableTwoStep = () =>
    runConfirmed(
      {
        title: t('twoStep.turnOffTitle'),
        message: isRequired
          ? t('twoStep.required', { name: organization.name })
          : t('twoStep.turnOffMessage'),
        confirmLabel: t('twoStep.turnOff'),
      },
      () => destroyTwoStep().unwrap().then(session.refreshAccount),
    );

  const footer = !isEnabled && (
    <Button
      label={t('twoStep.setUp')}
      isLoading={isRunning}
      style={layout.fill}
      onPress={() => void runAction(onStart)}
    />
  );
  return (
    <Screen title={t('twoStep.title')} footer={footer}>
      <ScrollContent onRefresh={onRefresh}>
        <Card variant="plain">
          <EmptyState
            isCompact
            icon={isEnabled ? 'shield-check' : 'shield-lock-outline'}
            tone={isEnabled ? 'success' : 'info'}
            title={t(isEnabled ? 'twoStep.isOn' : 'twoStep.isOff')}
            message={t(isEnabled ? 'twoStep.onMessage' : 'twoStep.offMessage')}
          />
        </Card>
        {isEnabled && (
          <Card>
            <SettingsRow
              icon="lifebuoy"
              tone={recoveryCodeCount <= LOW_RECOVERY_CODE_COUNT ? 'warning' : 'info'}
              title={t('twoStep.newRecoveryCodes')}
              subtitle={t('twoStep.unusedCodes', { number: recoveryCodeCount })}
              onPress={() => void replaceCodes()}
            />
            <SettingsRow
              icon="shield-off"
              tone="error"
              title={t('twoStep.turnOff')}
              subtitle={t('twoStep.turnOffHelp')}
              onPress={() => void disableTwoStep()}
            />
          </Card>
        )}
        {ADMIN_ROLES.includes(role) && <RequirementSection hasTwoStep={isEnabled} />}
      </ScrollContent>
    </Screen>
  );
}

export default function TwoStepScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const query = useCachedQuery(api.endpoints.meTwoStepRetrieve, undefined);
  const setup = useTwoStepSetup(useWorkspace().client);

  function refreshStatus(): void {
    void query.refresh();
    // The user's other organizations may have been waiting for it.
    session.refreshAccount().catch(() => undefined);
  }

  if (setup.recoveryCodes) {
    const footer = (
      <Button label={t('twoStep.saved')} style={layout.fill} onPress={setup.clearSecrets} />
    );
    return (
      <Screen title={t('twoStep.recoveryCodes')} footer={footer}>
        <ScrollContent>
          <RecoveryCodeList codes={setup.recoveryCodes} />
        </ScrollContent>
      </Screen>
    );
  }
  if (setup.authenticator) {
    return (
      <SetupForm
        authenticator={setup.authenticator}
        onSubmit={(values) => setup.confirmCode(values).then(refreshStatus)}
      />
    );
  }
  return (
    <QueryScreen
      skeleton={<SkeletonText paragraphCount={1} />}
      query={query}
      title={t('twoStep.title')}
    >
      {(status) => (
        <Overview
          status={status}
          onRefresh={query.refresh}
          onStart={setup.startSetup}
          onReplaceCodes={() => setup.replaceRecoveryCodes().then(refreshStatus)}
        />
      )}
    </QueryScreen>
  );
}
