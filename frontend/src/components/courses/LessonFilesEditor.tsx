import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import type { LocalFile } from '../../services/deviceFiles';
import type { StoredFile } from '../../services/uploads';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Section } from '../common/Section';
import { FileRow } from '../files/FileRow';
import { FileSourceSheet } from '../files/FileSourceSheet';
import { UploadRow } from '../files/UploadRow';
import type { Upload } from '../files/useUploads';
import { FieldMessage } from '../form/FieldMessage';
import { AddRow } from './AddRow';

interface LessonFilesEditorProps {
  files: StoredFile[];
  uploads: Upload[];
  error?: string;
  onPick(files: LocalFile[]): void;
  onRemove(id: string): void;
}

export function LessonFilesEditor(props: LessonFilesEditorProps) {
  const { files, uploads, error, onPick, onRemove } = props;
  const { t } = useTranslation();
  const sourceSheet = useDisclosure();
  return (
    <Section title={t('courses.fields.fileIds')}>
      <Card>
        {files.map((file) => (
          <FileRow
            key={file.id}
            file={file}
            trailingControl={
              <IconButton
                icon="close"
                label={t('common.removeItem', { label: file.name })}
                onPress={() => onRemove(file.id)}
              />
            }
          />
        ))}
        {uploads.map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
        <AddRow title={t('courses.addFile')} onPress={sourceSheet.open} />
      </Card>
      <FieldMessage error={error} />
      <FileSourceSheet {...sourceSheet.props} isMultiple onPick={onPick} />
    </Section>
  );
}
