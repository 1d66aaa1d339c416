import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { RemoteFile } from '../../services/deviceFiles';
import { radius } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { formatFileSize, getFileIcon, isRasterImage } from './fileTypes';
import { ImageSheet } from './ImageSheet';
import { type UrlLoader, useFileActions } from './useFileActions';

/** A thumbnail downloads the whole image, so a larger one gets an icon. */
const MAX_THUMBNAIL_BYTES = 1024 * 1024;

interface FileRowProps {
  file: RemoteFile & { sizeBytes: number };
  /** Text after the size, such as the date. */
  details?: string;
  loadUrl?: UrlLoader;
  trailingControl?: ReactNode;
}

/** A stored file, which opens when pressed. */
export function FileRow({ file, details, loadUrl, trailingControl }: FileRowProps) {
  const { openFile, isRunning } = useFileActions();
  const preview = useDisclosure();
  const isImage = isRasterImage(file.contentType);
  const leading = (
    <View>
      <IconTile {...getFileIcon(file.contentType)} />
      {isImage && file.sizeBytes <= MAX_THUMBNAIL_BYTES && (
        <Image source={file.url} recyclingKey={file.url} alt="" style={styles.thumbnail} />
      )}
    </View>
  );
  return (
    <>
      <ListRow
        title={file.name}
        subtitle={joinDetails(formatFileSize(file.sizeBytes), details)}
        leading={leading}
        trailing={isRunning && <ActivityIndicator size="small" />}
        trailingControl={trailingControl}
        hasChevron={!trailingControl && !isRunning}
        onPress={isImage ? preview.open : () => void (isRunning || openFile(file, loadUrl))}
      />
      {isImage && <ImageSheet {...preview.props} file={file} loadUrl={loadUrl} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.field },
});
