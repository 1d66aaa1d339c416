import { View } from 'react-native';

import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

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
        <Text variant="display">{value}</Text>
        {caption ? <Text variant="secondary">{caption}</Text> : null}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}
