import { StyleSheet } from 'react-native';

import type { ClientMessage } from '../../services/generated/api';
import { usePalette } from '../../styles/theme';
import { formatTime } from '../../utils/dates';
import { Text } from '../common/Text';
import { useFileActions } from '../files/useFileActions';
import { Bubble } from '../inbox/Bubble';
import { BubbleAction } from '../inbox/BubbleAction';
import { LinkedText } from '../inbox/LinkedText';

export function ClientMessageBubble({ message }: { message: ClientMessage }) {
  const palette = usePalette();
  const { isRunning, openFile } = useFileActions();
  const isOwnSide = message.direction === 'in';
  const accentColor = isOwnSide ? 'onPrimary' : 'primary';
  return (
    <Bubble isOwnSide={isOwnSide} fill={isOwnSide ? palette.primary : palette.surface}>
      {message.senderName !== '' && (
        <Text variant="label" color={accentColor}>
          {message.senderName}
        </Text>
      )}
      {message.body !== '' && (
        <LinkedText text={message.body} color={isOwnSide ? 'onPrimary' : 'text'} />
      )}
      {message.attachments.map((file) => (
        <BubbleAction
          key={file.id}
          icon="paperclip"
          label={file.name}
          color={accentColor}
          disabled={isRunning}
          onPress={() => void openFile(file)}
        />
      ))}
      <Text variant="label" color={isOwnSide ? 'onPrimary' : 'secondary'} style={styles.time}>
        {formatTime(message.sentAt)}
      </Text>
    </Bubble>
  );
}

const styles = StyleSheet.create({
  time: { alignSelf: 'flex-end', fontWeight: '400' },
});
