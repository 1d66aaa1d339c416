import { useTranslation } from 'react-i18next';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { api, type Message } from '../../services/generated/api';
import { ErrorText } from '../common/ErrorText';
import { BubbleAction } from './BubbleAction';

export function MessageFailure({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { isRunning, runAction } = useOnlineAction();
  const [retryMessage] = api.useMessagesRetryCreateMutation();
  return (
    <>
      <ErrorText
        message={
          message.failureDetail
            ? `${message.failureReason} (${message.failureDetail})`
            : message.failureReason
        }
      />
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
