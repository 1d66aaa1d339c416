import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type ContentColor, resolveColor } from '../../styles/colors';
import { usePalette } from '../../styles/theme';
import { typography } from '../../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, isCentered, style, ...props }: TextProps) {
  const palette = usePalette();
  const textColor = resolveColor(palette, color ?? (variant === 'secondary' ? variant : 'text'));
  return (
    <PaperText
      {...props}
      style={[
        typography[variant],
        { color: textColor },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {props.children}
    </PaperText>
  );
}
