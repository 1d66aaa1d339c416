import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { ContentColor } from '../../styles/colors';
import { splitLinks } from '../../utils/messages';
import { Text } from '../common/Text';

interface LinkedTextProps {
  text: string;
  color: ContentColor;
}

/** Plain text whose web addresses open when tapped. */
export function LinkedText({ text, color }: LinkedTextProps) {
  const openUrl = useOpenUrl();
  return (
    <Text selectable color={color}>
      {splitLinks(text).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            color={color}
            style={styles.link}
            onPress={() => openUrl(part)}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
