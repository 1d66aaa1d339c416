import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, TOUCH_TARGET } from '../../styles/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 28;

interface StepConnectorProps {
  /** The accessible name of the insert button. */
  label: string;
  /** Ends the line at the button. */
  isLast?: boolean;
  onPress(): void;
}

/** The line between two StepCards, with a button that inserts a step there. */
export function StepConnector({ label, isLast, onPress }: StepConnectorProps) {
  const { surface, chipOutline } = usePalette();
  return (
    <Touchable aria-label={label} style={styles.target} onPress={() => onPress()}>
      <View style={[styles.line, { backgroundColor: chipOutline }, isLast && styles.lastLine]} />
      <View style={[styles.circle, { backgroundColor: surface, borderColor: chipOutline }]}>
        <Icon name="plus" color="primary" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET * 2,
    height: TOUCH_TARGET,
    borderRadius: radius.full,
  },
  line: { position: 'absolute', top: 0, width: 2, height: TOUCH_TARGET },
  lastLine: { height: TOUCH_TARGET / 2 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
