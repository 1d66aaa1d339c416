import { I18nManager, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { type ContentColor, resolveColor } from '../../styles/colors';
import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, MAX_FONT_SCALE, typography } from '../../styles/tokens';
import { resolveTextDirection } from '../../utils/bidi';
import { addBreakOpportunities } from '../../utils/text';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ContentColor;
  isCentered?: boolean;
}

/** In large text, `numberOfLines` doubles, unless `maxFontSizeMultiplier` is given. */
export function Text({ variant = 'body', color, isCentered, style, ...props }: TextProps) {
  const palette = usePalette();
  const textColor = resolveColor(palette, color ?? (variant === 'secondary' ? variant : 'text'));
  const isTitle = variant === 'title' || variant === 'display';
  const isLargeText = useIsLargeText();
  const lineFactor = isLargeText && !props.maxFontSizeMultiplier ? 2 : 1;
  const directed =
    I18nManager.isRTL && typeof props.children === 'string'
      ? resolveTextDirection(props.children)
      : undefined;
  const content = directed?.text ?? props.children;
  // A copy of selectable text must not contain zero-width spaces.
  const isBreakable = isLargeText && !props.selectable && typeof content === 'string';
  return (
    <PaperText
      maxFontSizeMultiplier={isTitle ? CONTROL_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      numberOfLines={props.numberOfLines && props.numberOfLines * lineFactor}
      style={[
        typography[variant],
        { color: textColor },
        I18nManager.isRTL && { writingDirection: directed?.direction ?? 'auto' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    >
      {isBreakable ? addBreakOpportunities(content) : content}
    </PaperText>
  );
}
