import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { api, type Message } from '../../services/generated/api';
import { Text } from '../common/Text';
import { BubbleAction } from './BubbleAction';

export function MessageFailure({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { isRunning, runAction } = useOnlineAction();
  const [retryMessage] = api.useMessagesRetryCreateMutation();
  return (
    <>
      <Text variant="secondary" color="error" role="alert">
        {message.failureReason}
        {message.failureDetail && ` (${message.failureDetail})`}
      </Text>
      <BubbleAction
        icon="refresh"
        label={t('common.retry')}
        color="error"
        disabled={isRunning}
        onPress={() => void runAction(() => retryMessage({ id: message.id }).unwrap())}
      />
    </>
  );
}
