import type { StyleProp, TextStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

interface ErrorTextProps {
  message: string;
  isCentered?: boolean;
  style?: StyleProp<TextStyle>;
}

/** An error beside its cause, which screen readers announce. */
export function ErrorText({ message, ...props }: ErrorTextProps) {
  useAnnouncement(message);
  return (
    <Text variant="secondary" color="error" role="alert" {...props}>
      {message}
    </Text>
  );
}
