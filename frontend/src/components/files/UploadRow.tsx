import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { ErrorText } from '../common/ErrorText';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { getFileIcon } from './fileTypes';
import type { Upload } from './useUploads';

/** The same file would be refused again after these statuses. */
const PERMANENT_STATUSES = [400, 413];

export function UploadRow({ upload }: { upload: Upload }) {
  const { file, progress, error, retry, cancel } = upload;
  const { t } = useTranslation();
  const subtitle = error ? (
    <ErrorText message={error.fields.file?.[0] ?? error.message} />
  ) : (
    <View style={styles.progress}>
      <ProgressBar progress={progress} label={t('files.uploading', { name: file.name })} />
    </View>
  );
  const icon = error
    ? ({ icon: 'alert-circle-outline', tone: 'error' } as const)
    : getFileIcon(file.contentType);
  return (
    <ListRow
      title={file.name}
      subtitle={subtitle}
      leading={<IconTile {...icon} />}
      trailingControl={
        <>
          {error && !PERMANENT_STATUSES.includes(error.status) && (
            <IconButton icon="refresh" color="primary" label={t('common.retry')} onPress={retry} />
          )}
          <IconButton
            icon="close"
            label={t('files.cancelUpload', { name: file.name })}
            onPress={cancel}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.xs },
});
