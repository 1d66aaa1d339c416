import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useOnlineAction } from '../../hooks/useOnlineAction';
import type { Contact, MessageInputRequest, Thread } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { spacing, TOUCH_TARGET } from '../../styles/tokens';
import {
  appendText,
  completeMention,
  type ComposerMode,
  findTypedMention,
  getRecipientAddress,
  removeSentText,
} from '../../utils/messages';
import { MAX_SMS_LENGTH, measureSms } from '../../utils/smsLength';
import { ReplyDraft } from '../assistant/ReplyDraft';
import { SmsCounter } from '../common/SmsCounter';
import { AttachButton } from './AttachButton';
import { ComposerInput } from './ComposerInput';
import { DeliveryNotice } from './DeliveryNotice';
import { DraftFiles } from './DraftFiles';
import { MentionChips } from './MentionChips';
import { ModeChip } from './ModeChip';
import { ReplyChips } from './ReplyChips';
import { SendButton } from './SendButton';
import { useDraft } from './useDraft';

const MAX_BODY_LENGTH = 20_000;
const MAX_SUBJECT_LENGTH = 250;

interface ComposerProps {
  draftName: string;
  /** Absent while the first message of a conversation is being written. */
  thread?: Thread;
  contact: Contact | undefined;
  defaultMode: ComposerMode;
  /** When it rejects, the error is shown and the draft stays. */
  onSend(message: MessageInputRequest): Promise<unknown>;
}

export function Composer({ draftName, thread, contact, defaultMode, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const { draft, updateDraft } = useDraft(draftName);
  const { isRunning, runAction } = useOnlineAction();
  const { id, body, subject, files } = draft;
  const mode = draft.mode ?? defaultMode;
  const isExternal = !thread || thread.kind === 'external';
  const hasSubject = mode === 'email' && !thread?.subject;
  const mention = mode === 'note' || !isExternal ? findTypedMention(body) : undefined;
  const isTooLong = mode === 'sms' && measureSms(body).characterCount > MAX_SMS_LENGTH;
  // Typing fixes the mode, so an inbound message on another channel cannot redirect the draft.
  const setBody = (getBody: (current: string) => string) =>
    updateDraft((current) => ({ body: getBody(current.body), mode }));

  async function sendDraft(): Promise<void> {
    const target = mode === 'note' ? { isNote: true } : { channel: mode };
    const fileIds = files.map((file) => file.id);
    await onSend({ id, body, fileIds, subject: hasSubject ? subject : '', ...target });
    // What the user typed or attached during the request stays.
    updateDraft((current) => ({
      subject: '',
      body: removeSentText(current.body, body),
      files: current.files.filter((file) => !fileIds.includes(file.id)),
    }));
  }

  return (
    <View style={styles.composer}>
      {(mode === 'email' || mode === 'sms') && (contact || !thread?.contactId) && (
        <DeliveryNotice channel={mode} address={getRecipientAddress(mode, thread, contact)} />
      )}
      {(isExternal || mention !== undefined) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chips}
          contentContainerStyle={styles.chipContent}
        >
          {thread && mention !== undefined ? (
            <MentionChips
              thread={thread}
              query={mention}
              onSelect={(name) => setBody((text) => completeMention(text, name))}
            />
          ) : (
            <>
              <ModeChip
                {...{ mode, thread, contact }}
                onChange={(value) => updateDraft(() => ({ mode: value }))}
              />
              {thread && mode !== 'note' && (
                <ReplyDraft
                  threadId={thread.id}
                  channel={mode}
                  onAccept={(addition) => setBody((text) => appendText(text, addition))}
                />
              )}
              <ReplyChips
                contactId={contact?.id}
                onInsert={(addition) => setBody((text) => appendText(text, addition))}
              />
            </>
          )}
        </ScrollView>
      )}
      {hasSubject && (
        <ComposerInput
          aria-label={t('inbox.subject')}
          placeholder={t('inbox.subject')}
          value={subject}
          maxLength={MAX_SUBJECT_LENGTH}
          onChangeText={(text) => updateDraft(() => ({ subject: text, mode }))}
        />
      )}
      <DraftFiles
        files={files}
        onRemove={(fileId) =>
          updateDraft(() => ({ files: files.filter((file) => file.id !== fileId) }))
        }
      />
      <View style={styles.inputRow}>
        <AttachButton
          onAttach={(file) => updateDraft((current) => ({ files: [...current.files, file], mode }))}
        />
        <ComposerInput
          multiline
          aria-label={t('inbox.message')}
          placeholder={t(`inbox.placeholders.${mode}`)}
          isNote={mode === 'note'}
          value={body}
          maxLength={MAX_BODY_LENGTH}
          style={layout.fill}
          onChangeText={(text) => setBody(() => text)}
        />
        <SendButton
          disabled={isTooLong || (body.trim() === '' && files.length === 0)}
          isSending={isRunning}
          onPress={() => void runAction(sendDraft)}
        />
      </View>
      {mode === 'sms' && (
        <View style={styles.counter}>
          <SmsCounter text={body} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flex: 1, gap: spacing.sm },
  chips: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chipContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginStart: -spacing.md,
  },
  counter: { marginEnd: TOUCH_TARGET + spacing.lg, marginVertical: -spacing.xs },
});
