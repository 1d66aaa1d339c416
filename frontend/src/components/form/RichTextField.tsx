import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FallbackInputs } from '../mergeFields/FallbackInputs';
import { type MergeField, parseTemplate } from '../mergeFields/template';
import { EditorPanel } from '../richText/EditorPanel';
import { RichText } from '../richText/RichText';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './types';

const EMPTY_HTML = /^(\s|&nbsp;|<\/?(p|div|br)>)*$/;

interface RichTextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  mergeFields?: MergeField[];
}

/**
 * The value is HTML, or '' when it shows nothing. Editing happens in a full-height sheet, since a
 * form cannot scroll to keep a web view's cursor above the keyboard.
 */
export function RichTextField<Values extends FieldValues>(props: RichTextFieldProps<Values>) {
  const { control, name, label, help, mergeFields } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const sheet = useDisclosure();
  const template = mergeFields && parseTemplate(field.value, mergeFields, true);
  const borderColor = fieldState.invalid ? palette.tones.error.text : palette.outline;
  return (
    <>
      <View>
        <Touchable
          aria-label={t('campaigns.richText.edit', { label })}
          style={[styles.outline, { borderColor, backgroundColor: palette.surface }]}
          onPress={sheet.open}
        >
          <View style={layout.row}>
            <Text
              variant="label"
              color={fieldState.invalid ? 'error' : 'secondary'}
              style={layout.fill}
            >
              {label}
            </Text>
            <Icon name="pencil-outline" size={20} color="primary" />
          </View>
          <View style={styles.preview}>
            {field.value ? (
              <RichText html={template?.displayedText ?? field.value} />
            ) : (
              <Text color="secondary">{t('campaigns.richText.placeholder')}</Text>
            )}
          </View>
        </Touchable>
        <FieldMessage error={fieldState.error?.message} help={help} />
        <Sheet {...sheet.props} variant="list" title={label}>
          <EditorPanel
            label={label}
            html={field.value}
            mergeFields={mergeFields ?? []}
            onChange={(html) => field.onChange(EMPTY_HTML.test(html) ? '' : html)}
            onDone={sheet.props.onClose}
          />
        </Sheet>
      </View>
      {template && <FallbackInputs template={template} onChange={field.onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    marginTop: 6,
    paddingHorizontal: 15,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  preview: { minHeight: 72, maxHeight: 320, overflow: 'hidden', pointerEvents: 'none' },
});
