import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../styles/theme';
import { radius, type Tone } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES: Tone[] = ['info', 'success', 'warning', 'teal', 'violet'];

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word) ?? []);
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  const codeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = TONES[codeSum % TONES.length] ?? 'info';
  const backgroundColor = usePalette().tones[tone].fill;
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          variant="action"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account" color={tone} size={size * 0.55} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
