import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '../../styles/brandColors';
import { usePalette } from '../../styles/theme';
import { radius, spacing, TOUCH_TARGET } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';
import { TextField } from '../form/TextField';
import type { FieldProps } from '../form/types';

export const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

/** Swatches of common colors, above a field for an exact one. */
export function BrandColorField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { field } = useController({ control: props.control, name: props.name });
  const value = String(field.value).toUpperCase();
  const isCustom = COLOR_PATTERN.test(value) && !BRAND_COLORS.some((each) => each.color === value);
  const swatches = isCustom
    ? [...BRAND_COLORS, { name: 'custom', color: value } as const]
    : BRAND_COLORS;
  return (
    <>
      <View role="radiogroup" aria-label={props.label} style={styles.swatches}>
        {swatches.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            hitSlop={spacing.xs}
            aria-label={t(`settings.colors.${name}`)}
            aria-checked={color === value}
            style={[styles.ring, color === value && { borderColor: palette.text }]}
            onPress={() => field.onChange(color)}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
      <TextField {...props} autoCapitalize="characters" autoCorrect={false} maxLength={7} />
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    // Seven swatches share one row on the narrowest phone.
    flex: 1,
    maxWidth: TOUCH_TARGET,
    aspectRatio: 1,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  swatch: { flex: 1, borderRadius: radius.full },
});
