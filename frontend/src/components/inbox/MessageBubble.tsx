import isEqual from 'fast-deep-equal';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useAppNavigation } from '../../navigation/routes';
import type { Message, Thread } from '../../services/generated/api';
import type { ContentColor } from '../../styles/colors';
import { usePalette } from '../../styles/theme';
import { type Palette, spacing } from '../../styles/tokens';
import { formatTime } from '../../utils/dates';
import { getDisplayedBody } from '../../utils/messages';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Bubble } from './Bubble';
import { BubbleAction } from './BubbleAction';
import { LinkedText } from './LinkedText';
import { MessageAttachments } from './MessageAttachments';
import { MessageFailure } from './MessageFailure';

const COLLAPSED_LENGTH = 1200;

/** The fields that a bubble shows. The thread's others change with every message. */
type ThreadHeading = Pick<Thread, 'kind' | 'channel' | 'address' | 'subject'>;

interface MessageBubbleProps {
  message: Message;
  thread: ThreadHeading;
}

interface BubbleColors {
  fill: string;
  text: ContentColor;
  detail: ContentColor;
  action: ContentColor;
}

function getColors(palette: Palette, message: Message, isOwnSide: boolean): BubbleColors {
  if (message.isNote || message.status === 'failed') {
    const tone = message.isNote ? 'warning' : 'error';
    const text = message.isNote ? tone : 'text';
    return { fill: palette.tones[tone].fill, text, detail: tone, action: tone };
  }
  return isOwnSide
    ? { fill: palette.primary, text: 'onPrimary', detail: 'onPrimary', action: 'onPrimary' }
    : { fill: palette.surface, text: 'text', detail: 'secondary', action: 'primary' };
}

/** Names the writer where the screen's title and the bubble's side do not. */
function getSenderLabel(message: Message, thread: ThreadHeading, isOwn: boolean): string {
  if (message.direction === 'out') return isOwn ? '' : message.senderName;
  const isThirdParty = message.channel === 'email' && message.address !== thread.address;
  return isThirdParty && thread.channel === 'email'
    ? joinDetails(message.senderName, message.address)
    : '';
}

export const MessageBubble = memo(function MessageBubble({ message, thread }: MessageBubbleProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const { id, quotedBody, channel, isNote } = message;
  const body = getDisplayedBody(message);
  const isOwn = message.authorId === useWorkspace().user.id;
  const isOwnSide = thread.kind === 'external' ? message.direction === 'out' : isOwn;
  const colors = getColors(palette, message, isOwnSide);
  const sender = getSenderLabel(message, thread, isOwn);
  const hasOwnSubject =
    message.subject !== '' && !(thread.subject && message.subject.endsWith(thread.subject));
  const isLong = body.length > COLLAPSED_LENGTH;
  const text = isExpanded || !isLong ? body : `${body.slice(0, COLLAPSED_LENGTH)}…`;
  const details = joinDetails(
    isNote ? t('inbox.teamOnly') : channel !== thread.channel && t(`inbox.modes.${channel}`),
    message.isAutomated && t('inbox.automatic'),
    formatTime(message.sentAt),
    isOwnSide && channel !== 'chat' && t(`inbox.statuses.${message.status}`),
  );
  return (
    <Bubble isOwnSide={isOwnSide} fill={colors.fill}>
      {sender !== '' && (
        <Text variant="label" color={colors.action}>
          {sender}
        </Text>
      )}
      {hasOwnSubject && (
        <Text variant="heading" color={colors.text}>
          {message.subject}
        </Text>
      )}
      {text !== '' && <LinkedText text={text} color={colors.text} />}
      {isExpanded && quotedBody !== '' && (
        <Text selectable variant="secondary" color={colors.detail}>
          {quotedBody}
        </Text>
      )}
      {(isLong || quotedBody !== '') && (
        <BubbleAction
          icon={isExpanded ? 'chevron-up' : 'dots-horizontal'}
          label={t(isExpanded ? 'inbox.showLess' : isLong ? 'inbox.showMore' : 'inbox.showQuoted')}
          color={colors.action}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {message.attachments.length > 0 && (
        <MessageAttachments message={message} color={colors.action} />
      )}
      {message.hasHtml && (
        <BubbleAction
          icon="email-open-outline"
          label={t('inbox.showOriginal')}
          color={colors.action}
          onPress={() => navigation.navigate('OriginalEmail', { id, subject: message.subject })}
        />
      )}
      {message.status === 'failed' && <MessageFailure message={message} />}
      <View style={styles.details}>
        {isNote && <Icon name="lock-outline" color={colors.detail} size={12} />}
        <Text variant="label" color={colors.detail} style={styles.detailText}>
          {details}
        </Text>
      </View>
    </Bubble>
  );
}, isEqual);

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
  detailText: { flexShrink: 1, fontWeight: '400' },
});
