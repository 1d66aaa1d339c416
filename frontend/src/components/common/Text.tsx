import { I18nManager, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type ContentColor, resolveColor } from '../../styles/colors';
import { usePalette } from '../../styles/theme';
import { typography } from '../../styles/tokens';
import { resolveTextDirection } from '../../utils/bidi';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, isCentered, style, ...props }: TextProps) {
  const palette = usePalette();
  const textColor = resolveColor(palette, color ?? (variant === 'secondary' ? variant : 'text'));
  const directed =
    I18nManager.isRTL && typeof props.children === 'string'
      ? resolveTextDirection(props.children)
      : undefined;
  return (
    <PaperText
      {...props}
      style={[
        typography[variant],
        { color: textColor, writingDirection: directed?.direction ?? 'auto' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {directed?.text ?? props.children}
    </PaperText>
  );
}
