import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { ListState } from '../../hooks/usePagedList';
import { hasRowsOrError } from '../../hooks/usePagedList';
import type { PortalFile } from '../../services/generated/api';
import { Card } from '../common/Card';
import { Fab } from '../common/Fab';
import { PagedList } from '../common/PagedList';
import { FileSourceSheet } from '../files/FileSourceSheet';
import { UploadRow } from '../files/UploadRow';
import { useUploads } from '../files/useUploads';
import { PortalFileRow } from './PortalFileRow';

interface PortalFileListProps {
  list: ListState<PortalFile>;
  header?: ReactElement;
  addLabel: string;
  emptyMessage: string;
  /** Adds the uploaded file to the portal. */
  onUploaded(fileId: string): Promise<unknown>;
}

const renderRow = (file: PortalFile) => <PortalFileRow file={file} />;

export function PortalFileList(props: PortalFileListProps) {
  const { list, header, addLabel, emptyMessage, onUploaded } = props;
  const { t } = useTranslation();
  const { uploads, addFiles } = useUploads({ onUploaded: ({ id }) => onUploaded(id) });
  const { open, props: sheetProps } = useDisclosure();
  const uploadRows = uploads.map((upload) => <UploadRow key={upload.id} upload={upload} />);
  return (
    <>
      <PagedList
        {...{ list, renderRow }}
        header={
          header || uploads.length > 0 ? (
            <>
              {header}
              {uploads.length > 0 && <Card>{uploadRows}</Card>}
            </>
          ) : undefined
        }
        empty={{
          icon: 'folder-open-outline',
          title: t('portal.noFiles'),
          message: emptyMessage,
          isCompact: header !== undefined,
          action: { label: addLabel, icon: 'tray-arrow-up', onPress: open },
        }}
      />
      {hasRowsOrError(list) && (
        <Fab label={t('files.file')} accessibilityLabel={addLabel} onPress={open} />
      )}
      <FileSourceSheet {...sheetProps} isMultiple onPick={addFiles} />
    </>
  );
}
