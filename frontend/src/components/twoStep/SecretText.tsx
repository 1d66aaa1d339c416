import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { Text } from '../common/Text';

/** Text that a person may have to copy by hand, character by character. */
export function SecretText({ text }: { text: string }) {
  const backgroundColor = usePalette().tones.neutral.fill;
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <Text isCentered maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.md, borderRadius: radius.field },
  text: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 28 },
});
