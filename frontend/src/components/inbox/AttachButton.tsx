import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { IconButton } from '../common/IconButton';
import { FileSourceSheet } from '../files/FileSourceSheet';
import { UploadSheet } from '../files/UploadSheet';
import { useUploads } from '../files/useUploads';
import type { Draft } from './useDraft';

export function AttachButton({ onAttach }: { onAttach(file: Draft['files'][number]): void }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { uploads, addFiles } = useUploads({
    onUploaded: ({ id, name }) => onAttach({ id, name }),
  });
  return (
    <>
      <IconButton icon="paperclip" label={t('inbox.attach')} onPress={sheet.open} />
      <FileSourceSheet {...sheet.props} isMultiple title={t('inbox.attach')} onPick={addFiles} />
      <UploadSheet uploads={uploads} />
    </>
  );
}
