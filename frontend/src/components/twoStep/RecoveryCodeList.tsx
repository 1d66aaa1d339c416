import { useTranslation } from 'react-i18next';

import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { CopyButton } from './CopyButton';
import { SecretText } from '../common/SecretText';

export function RecoveryCodeList({ codes }: { codes: string[] }) {
  const { t } = useTranslation();
  const text = codes.join('\n');
  return (
    <>
      <Notice tone="warning" message={t('twoStep.shownOnce')} />
      <Card variant="padded">
        <SecretText text={text} />
        <CopyButton label={t('twoStep.copyCodes')} text={text} />
      </Card>
      <Text variant="secondary">{t('twoStep.recoveryHelp')}</Text>
    </>
  );
}
