import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SecretText } from '../common/SecretText';
import { Text } from '../common/Text';

interface SecretScreenProps {
  title: string;
  secret: string;
  warning: string;
  help: string;
  copyLabel: string;
  copiedMessage: string;
  onDone(): void;
}

/** Shows a new key or signing secret for the only time. */
export function SecretScreen(props: SecretScreenProps) {
  const { title, secret, warning, help, copyLabel, copiedMessage, onDone } = props;
  const { t } = useTranslation();
  const { copyText } = useServices();
  const { runAction } = useOnlineAction();
  const copySecret = () => void runAction(() => copyText(secret), copiedMessage);
  const footer = <Button label={t('common.done')} style={layout.fill} onPress={onDone} />;
  return (
    <Screen title={title} footer={footer}>
      <ScrollContent>
        <Notice tone="warning" message={warning} />
        <Card variant="padded">
          <SecretText text={secret} />
          <Button variant="tonal" icon="content-copy" label={copyLabel} onPress={copySecret} />
        </Card>
        <Text variant="secondary">{help}</Text>
      </ScrollContent>
    </Screen>
  );
}
