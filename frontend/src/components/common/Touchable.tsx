import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** Each role with the state that a screen reader announces for it. */
export type RoleProps =
  | { role?: 'button' | 'link' }
  | { role: 'checkbox' | 'radio' | 'switch'; 'aria-checked': boolean }
  | { role: 'tab'; 'aria-selected': boolean };

type TouchableProps = Omit<PressableProps, 'style' | 'role' | 'accessibilityRole'> &
  RoleProps & { style?: StyleProp<ViewStyle> };

const PRESSED_STYLE = { opacity: 0.6 };

/** A button without its own look, which dims while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    // eslint-disable-next-line no-restricted-syntax
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
