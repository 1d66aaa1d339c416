import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useIsLargeText } from '../../contexts/LargeTextContext';
import { getInputAlignment } from '../../styles/direction';
import { usePalette } from '../../styles/theme';
import { APP_BAR_FONT_SCALE, radius, spacing, TOUCH_TARGET, typography } from '../../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  /** Names what is searched. In large text it would be clipped, so it is only the label. */
  placeholder?: string;
  /** For a surface such as a sheet, where the field needs a darker fill. */
  isOnSurface?: boolean;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const { value, placeholder, isOnSurface, autoFocus, onChange } = props;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const label = placeholder ?? t('common.search');
  const palette = usePalette();
  const backgroundColor = isOnSurface ? palette.tones.neutral.fill : palette.surface;
  return (
    <View style={[styles.field, { backgroundColor }]}>
      <Icon name="magnify" color="primary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        placeholder={isLargeText ? t('common.search') : label}
        placeholderTextColor={palette.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={200}
        maxFontSizeMultiplier={APP_BAR_FONT_SCALE}
        returnKeyType="search"
        style={[styles.input, getInputAlignment(), { color: palette.text }]}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    borderRadius: radius.full,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingEnd: spacing.md,
    minHeight: TOUCH_TARGET,
    fontSize: typography.body.fontSize,
  },
});
