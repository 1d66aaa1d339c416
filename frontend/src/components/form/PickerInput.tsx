import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, FIELD_LABEL_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FieldMessage } from './FieldMessage';

export interface PickerInputProps {
  label: string;
  /** The chosen value in the user's words, or an empty string. */
  text: string;
  icon?: IconName;
  error?: string;
  help?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  onClear?: (() => void) | false;
}

/** A button that looks like an outlined text field and opens a picker. */
export function PickerInput(props: PickerInputProps) {
  const { label, text, icon = 'menu-down', error, help, style, onPress, onClear } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const backgroundColor = palette.surface;
  const borderColor = error ? palette.tones.error.text : palette.outline;
  const labelColor = error ? 'error' : 'secondary';
  const isClearable = onClear && text !== '';
  return (
    <View style={style}>
      <View style={[styles.outline, { backgroundColor, borderColor }]}>
        <Touchable
          aria-label={text ? `${label}: ${text}` : label}
          style={[styles.button, isClearable && styles.clearableButton]}
          onPress={() => onPress()}
        >
          <Text
            color={text ? 'text' : labelColor}
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
            style={styles.text}
          >
            {text || label}
          </Text>
          {!isClearable && <Icon name={icon} />}
        </Touchable>
        {isClearable && (
          <IconButton icon="close" label={t('common.clearField', { label })} onPress={onClear} />
        )}
        {text !== '' && (
          <Text
            aria-hidden
            variant="label"
            maxFontSizeMultiplier={FIELD_LABEL_FONT_SCALE}
            color={labelColor}
            numberOfLines={1}
            style={[styles.label, { backgroundColor }]}
          >
            {label}
          </Text>
        )}
      </View>
      <FieldMessage error={error} help={help} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin makes room for the label, as Paper's outlined input does.
  outline: {
    marginTop: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
  },
  button: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 15,
    paddingEnd: spacing.md,
  },
  clearableButton: { paddingEnd: 0 },
  text: { flex: 1 },
  label: {
    position: 'absolute',
    top: -8,
    start: 11,
    maxWidth: '85%',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontWeight: '400',
  },
});
