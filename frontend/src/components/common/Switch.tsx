import { StyleSheet, View } from 'react-native';
import { Switch as PaperSwitch } from 'react-native-paper';

import { usePalette } from '../../styles/theme';
import { spacing, TOUCH_TARGET } from '../../styles/tokens';

interface SwitchProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function Switch({ label, value, disabled, onChange }: SwitchProps) {
  const { divider, outline } = usePalette();
  const disabledColors = {
    color: outline,
    thumbColor: outline,
    trackColor: { false: divider, true: divider },
  };
  return (
    <View style={styles.frame}>
      {/* React Native's Switch ignores aria-label. */}
      <PaperSwitch
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        {...(disabled && disabledColors)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
