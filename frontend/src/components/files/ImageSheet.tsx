import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { RemoteFile } from '../../services/deviceFiles';
import { usePalette } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { type UrlLoader, useFileActions } from './useFileActions';

interface ImageSheetProps {
  isVisible: boolean;
  file: RemoteFile;
  loadUrl?: UrlLoader;
  onClose(): void;
}

function ImagePreview({ file, loadUrl }: ImageSheetProps) {
  const { t } = useTranslation();
  const { openFile, isRunning } = useFileActions();
  const [failedUrl, setFailedUrl] = useState<string>();
  const frame = {
    height: useWindowDimensions().height * 0.5,
    backgroundColor: usePalette().sunkenSurface,
  };
  return (
    <>
      {failedUrl === file.url ? (
        <Notice tone="warning" message={t('files.previewFailed')} />
      ) : (
        <Image
          source={file.url}
          alt={file.name}
          contentFit="contain"
          style={[styles.image, frame]}
          onError={() => setFailedUrl(file.url)}
        />
      )}
      <Button
        variant="tonal"
        icon="arrow-expand"
        label={t('files.openFullSize')}
        isLoading={isRunning}
        onPress={() => void openFile(file, loadUrl)}
      />
    </>
  );
}

export function ImageSheet(props: ImageSheetProps) {
  return (
    <Sheet
      variant="padded"
      isVisible={props.isVisible}
      title={props.file.name}
      onClose={props.onClose}
    >
      <ImagePreview {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.field },
});
