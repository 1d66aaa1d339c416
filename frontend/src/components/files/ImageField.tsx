import { Image } from 'expo-image';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { FileSource } from '../../services/deviceFiles';
import type { StoredFile } from '../../services/uploads';
import { layout } from '../../styles/layout';
import { usePalette } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FieldMessage } from '../form/FieldMessage';
import type { FieldProps } from '../form/types';
import { FileSourceSheet } from './FileSourceSheet';
import { UploadSheet } from './UploadSheet';
import { useUploads } from './useUploads';

const IMAGE_SOURCES: FileSource[] = ['camera', 'library'];

interface ImageFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The URL of the image that the form opened with. */
  imageUrl?: string | null;
  onUploaded?(file: StoredFile): void;
}

/** Takes or chooses an image and uploads it. The field's value is the file's id, or null. */
export function ImageField<Values extends FieldValues>(props: ImageFieldProps<Values>) {
  const { control, name, label, help, imageUrl, onUploaded } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const { field, fieldState } = useController({ control, name });
  const sourceSheet = useDisclosure();
  const [uploadedFile, setUploadedFile] = useState<StoredFile>();
  const { uploads, addFiles } = useUploads({
    isImage: true,
    onUploaded(file) {
      setUploadedFile(file);
      field.onChange(file.id);
      onUploaded?.(file);
    },
  });
  const url = field.value && (field.value === uploadedFile?.id ? uploadedFile?.url : imageUrl);
  const actionLabel = t(field.value ? 'files.changeImage' : 'files.addImage');
  const borderColor = fieldState.invalid ? palette.tones.error.text : palette.outline;
  return (
    <View>
      <View style={[styles.frame, { borderColor }]}>
        <Touchable
          aria-label={`${label}: ${actionLabel}`}
          style={styles.button}
          onPress={sourceSheet.open}
        >
          <View style={[styles.preview, { backgroundColor: palette.sunkenSurface }]}>
            {url ? (
              <Image source={url} alt={label} contentFit="contain" style={styles.preview} />
            ) : (
              <Icon name={field.value ? 'image-outline' : 'image-plus-outline'} size={28} />
            )}
          </View>
          <View style={layout.fill}>
            <Text>{label}</Text>
            <Text variant="action" color="primary">
              {actionLabel}
            </Text>
          </View>
        </Touchable>
        {Boolean(field.value) && (
          <IconButton
            icon="close"
            label={t('common.removeItem', { label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </View>
      <FieldMessage error={fieldState.error?.message} help={help} />
      <FileSourceSheet
        {...sourceSheet.props}
        title={label}
        sources={IMAGE_SOURCES}
        onPick={addFiles}
      />
      <UploadSheet uploads={uploads} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.field },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
  preview: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
});
