import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import type { FileSource, LocalFile, PickOptions } from '../../services/deviceFiles';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PermissionDenied } from '../common/PermissionDenied';
import { Sheet } from '../common/Sheet';

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  library: 'image-multiple-outline',
  document: 'file-outline',
};
const ALL_SOURCES: FileSource[] = ['camera', 'library', 'document'];

interface FileSourceSheetProps extends PickOptions {
  isVisible: boolean;
  title?: string;
  sources?: FileSource[];
  onClose(): void;
  /** Receives at least one file. */
  onPick(files: LocalFile[]): void;
}

function SourceList(props: FileSourceSheetProps) {
  const { sources = ALL_SOURCES, isMultiple, contentTypes, onClose, onPick } = props;
  const { t } = useTranslation();
  const { files } = useServices();
  const { showError } = useFeedback();
  const [isDenied, setIsDenied] = useState(false);

  async function pickFiles(source: FileSource): Promise<void> {
    const result = await files.pickFiles(source, { isMultiple, contentTypes });
    if (result === 'denied') {
      setIsDenied(true);
    } else if (result.length > 0) {
      onClose();
      onPick(result);
    }
  }

  return (
    <>
      {isDenied && (
        <PermissionDenied
          isCompact
          icon="camera-off-outline"
          title={t('files.cameraDeniedTitle')}
          message={t('files.cameraDeniedMessage')}
        />
      )}
      {sources
        .filter((source) => !(isDenied && source === 'camera'))
        .map((source) => (
          <ListRow
            key={source}
            icon={SOURCE_ICONS[source]}
            title={t(`files.sources.${source}`)}
            onPress={() => void pickFiles(source).catch(showError)}
          />
        ))}
    </>
  );
}

/** Asks where a file comes from: the camera, the photo library or the phone's documents. */
export function FileSourceSheet(props: FileSourceSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={props.isVisible}
      title={props.title ?? t('files.add')}
      onClose={props.onClose}
    >
      <SourceList {...props} />
    </Sheet>
  );
}
