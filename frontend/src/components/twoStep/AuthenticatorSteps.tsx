import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { Authenticator } from '../../services/generated/api';
import { CodeField, type CodeValues } from '../auth/CodeField';
import { Button } from '../common/Button';
import { StepCard } from '../common/StepCard';
import { Text } from '../common/Text';
import { CopyButton } from './CopyButton';
import { SecretText } from '../common/SecretText';

/** Splits `key` into lines of four groups of four characters. */
function formatKey(key: string): string {
  const lines = key.match(/.{1,16}/g) ?? [];
  return lines.map((line) => line.replace(/.{4}(?=.)/g, '$& ')).join('\n');
}

interface AuthenticatorStepsProps {
  authenticator: Authenticator;
  control: Control<CodeValues>;
}

export function AuthenticatorSteps({ authenticator, control }: AuthenticatorStepsProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <>
      <StepCard
        icon="cellphone-key"
        tone="info"
        label={t('twoStep.step', { number: 1 })}
        title={t('twoStep.addAccount')}
      >
        <Button
          variant="tonal"
          icon="open-in-new"
          label={t('twoStep.openAuthenticator')}
          onPress={() => openUrl(authenticator.uri)}
        />
        <Text variant="secondary">{t('twoStep.keyHelp')}</Text>
        <SecretText text={formatKey(authenticator.key)} />
        <CopyButton label={t('twoStep.copyKey')} text={authenticator.key} />
      </StepCard>
      <StepCard
        icon="dialpad"
        tone="info"
        label={t('twoStep.step', { number: 2 })}
        title={t('twoStep.enterCode')}
      >
        <CodeField control={control} />
        <Text variant="secondary">{t('twoStep.signsOutOthers')}</Text>
      </StepCard>
    </>
  );
}
