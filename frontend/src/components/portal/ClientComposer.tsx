import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import { api } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { removeSentText } from '../../utils/messages';
import { ComposerInput } from '../inbox/ComposerInput';
import { SendButton } from '../inbox/SendButton';
import { useDraft } from '../inbox/useDraft';

const MAX_BODY_LENGTH = 10_000;

export function ClientComposer() {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraft('portal');
  const [createMessage] = api.usePortalMessagesCreateMutation();
  const { isRunning, runAction } = useOnlineAction();
  const { id, body } = draft;

  async function sendDraft(): Promise<void> {
    await createMessage({ newClientMessageRequest: { id, body } }).unwrap();
    updateDraft((current) => ({ body: removeSentText(current.body, body) }));
  }

  return (
    <View style={styles.row}>
      <ComposerInput
        multiline
        aria-label={t('inbox.message')}
        placeholder={t('portal.writeMessage')}
        value={body}
        maxLength={MAX_BODY_LENGTH}
        style={layout.fill}
        onChangeText={(text) => updateDraft(() => ({ body: text }))}
      />
      <SendButton
        disabled={body.trim() === ''}
        isSending={isRunning}
        onPress={() => void runAction(sendDraft)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
