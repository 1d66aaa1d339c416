import { Platform, StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { FIELD_LABEL_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { Text } from './Text';

/** Text that a person may have to copy by hand. It scales little, so that no code wraps. */
export function SecretText({ text }: { text: string }) {
  const backgroundColor = usePalette().tones.neutral.fill;
  return (
    <View style={[styles.frame, { backgroundColor }]}>
      <Text
        selectable
        isCentered
        maxFontSizeMultiplier={FIELD_LABEL_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.md, borderRadius: radius.field },
  text: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 28 },
});
