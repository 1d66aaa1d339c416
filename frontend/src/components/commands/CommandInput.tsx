import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { getInputAlignment } from '../../styles/direction';
import { usePalette } from '../../styles/theme';
import { CONTROL_FONT_SCALE, spacing, TOUCH_TARGET, typography } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const MAX_TEXT_LENGTH = 600;

interface CommandInputProps {
  value: string;
  /** Whether `value` has a preview, which turns the submit button into a clear button. */
  hasPreview: boolean;
  onChange(value: string): void;
  onSubmit(): void;
}

export function CommandInput({ value, hasPreview, onChange, onSubmit }: CommandInputProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.tones.neutral.fill }]}>
      <Icon name="creation" color="primary" />
      <TextInput
        autoFocus
        // A long command wraps, and the return key still submits it.
        multiline
        submitBehavior="blurAndSubmit"
        aria-label={t('commands.inputLabel')}
        value={value}
        placeholder={t('commands.placeholder')}
        placeholderTextColor={palette.secondaryText}
        autoCapitalize="none"
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        returnKeyType="go"
        style={[styles.input, getInputAlignment(), { color: palette.text }]}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {value.trim() !== '' &&
        (hasPreview ? (
          <IconButton icon="close" label={t('commands.clear')} onPress={() => onChange('')} />
        ) : (
          <IconButton icon="arrow-right" label={t('commands.preview')} onPress={onSubmit} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingStart: spacing.lg,
    borderRadius: TOUCH_TARGET / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingEnd: spacing.sm,
    minHeight: TOUCH_TARGET,
    maxHeight: TOUCH_TARGET * 3,
    paddingVertical: (TOUCH_TARGET - typography.body.lineHeight) / 2,
    lineHeight: typography.body.lineHeight,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
