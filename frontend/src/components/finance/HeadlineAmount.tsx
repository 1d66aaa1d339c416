import { Text } from '../common/Text';

/** The most characters that fit one line of a 360-point screen at the largest font scale. */
const MAX_SCALED_LENGTH = 13;

/** The main amount of a card. A long one keeps its font size, so that its digits do not wrap. */
export function HeadlineAmount({ text }: { text: string }) {
  const scaleProps = text.length > MAX_SCALED_LENGTH && { maxFontSizeMultiplier: 1 };
  return (
    <Text variant="display" {...scaleProps}>
      {text}
    </Text>
  );
}
