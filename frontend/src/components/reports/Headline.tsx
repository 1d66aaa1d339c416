import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Within these limits, an amount fits one line of a 360-point screen. */
const MAX_DISPLAY_LENGTH = 13;
const MAX_VALUE_SCALE = 1.2;

interface HeadlineProps {
  label: string;
  value: string;
  caption?: string;
  onPress(): void;
}

/** A report's main figure, at the top of its first card. */
export function Headline({ label, value, caption, onPress }: HeadlineProps) {
  return (
    <Touchable
      aria-label={joinDetails(`${label}: ${value}`, caption)}
      style={layout.row}
      onPress={() => onPress()}
    >
      <View style={layout.fill}>
        <Text variant="secondary">{label}</Text>
        <Text
          variant={value.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
          maxFontSizeMultiplier={MAX_VALUE_SCALE}
        >
          {value}
        </Text>
        {caption ? <Text variant="secondary">{caption}</Text> : null}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
