import type { IconName } from '../components/common/Icon';
import type { Contact, Message, Thread } from '../services/generated/api';

/** Where the composer sends: to a channel, or to the team as a note. */
export type ComposerMode = Message['channel'] | 'note';

export const CHANNEL_ICONS: Record<ComposerMode, IconName> = {
  email: 'email',
  sms: 'message-text',
  chat: 'forum',
  note: 'lock-outline',
};

const LINK = /(https?:\/\/[^\s<>]*[^\s<>.,;:!?)\]'"”])/;
const TYPED_MENTION = /(?:^|\s)@([^\s@]*)$/;

/** Splits `text` so that the parts at odd indexes are web links. */
export function splitLinks(text: string): string[] {
  return text.split(LINK);
}

/** Returns what follows the "@" that `text` ends with, or undefined if no mention is being typed. */
export function findTypedMention(text: string): string | undefined {
  return TYPED_MENTION.exec(text)?.[1];
}

export function completeMention(text: string, name: string): string {
  return `${text.slice(0, text.lastIndexOf('@'))}@${name} `;
}

export function appendText(text: string, addition: string): string {
  return text.trim() ? `${text.trimEnd()} ${addition}` : addition;
}

/** Returns what the user typed while `sentText` was being sent. */
export function removeSentText(text: string, sentText: string): string {
  return text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : text;
}

/** Returns the address that a message on `channel` goes to, as the server chooses it, or ''. */
export function getRecipientAddress(
  channel: 'email' | 'sms',
  thread: Thread | undefined,
  contact: Contact | undefined,
): string {
  const threadAddress = thread?.address ?? '';
  if (!contact) return threadAddress.includes('@') === (channel === 'email') ? threadAddress : '';
  const [main, additional] =
    channel === 'email'
      ? [contact.email, contact.additionalEmails]
      : [contact.phone, contact.additionalPhones];
  return additional.includes(threadAddress) ? threadAddress : main;
}

const SIGNATURE_DELIMITER = '\n-- \n';

/** Omits the footer of an automated outgoing email, which holds the recipient's unsubscribe link. */
export function getDisplayedBody(
  message: Pick<Message, 'body' | 'channel' | 'direction' | 'isAutomated'>,
): string {
  const { body, channel, direction, isAutomated } = message;
  const footerIndex = body.lastIndexOf(SIGNATURE_DELIMITER);
  const hasFooter = isAutomated && direction === 'out' && channel === 'email' && footerIndex > 0;
  return hasFooter ? body.slice(0, footerIndex).trimEnd() : body;
}
