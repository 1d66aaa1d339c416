import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useAppNavigation } from '../../navigation/routes';
import type { NewApiKey } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';

interface CreatedApiKeyProps {
  apiKey: NewApiKey;
}

/** Shows a new key for the only time. */
export function CreatedApiKey({ apiKey }: CreatedApiKeyProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { copyText } = useServices();
  const { runAction } = useOnlineAction();
  const copyKey = () => runAction(() => copyText(apiKey.key), t('settings.apiKeys.copied'));
  const footer = (
    <Button label={t('common.done')} style={layout.fill} onPress={navigation.goBack} />
  );
  return (
    <Screen title={apiKey.name} footer={footer}>
      <ScrollContent>
        <Notice tone="warning" message={t('settings.apiKeys.shownOnce')} />
        <Card variant="padded">
          <Text selectable>{apiKey.key}</Text>
          <Button
            variant="tonal"
            icon="content-copy"
            label={t('settings.apiKeys.copy')}
            onPress={() => void copyKey()}
          />
        </Card>
        <Text variant="secondary">{t('settings.apiKeys.actsAsYou')}</Text>
      </ScrollContent>
    </Screen>
  );
}
