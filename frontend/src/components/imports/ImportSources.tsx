import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { usePagedList } from '../../hooks/usePagedList';
import type { ContactImportSummary } from '../../services/generated/api';
import type { RecordType } from '../../utils/customValues';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { PagedList } from '../common/PagedList';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { UploadSheet } from '../files/UploadSheet';
import { ImportRow } from './ImportRow';
import { useImportUpload } from './useImportUpload';

const renderRow = (summary: ContactImportSummary) => <ImportRow summary={summary} />;

interface ImportSourcesProps {
  recordType: RecordType;
  fileHelp: string;
  sourcesHelp: string;
  /** A row for another source than a file. */
  children?: ReactNode;
}

/** The sources of an import, above the recent imports. */
export function ImportSources({ recordType, fileHelp, sourcesHelp, children }: ImportSourcesProps) {
  const { t } = useTranslation();
  const { files } = useServices();
  const list = usePagedList<ContactImportSummary>(`/${recordType}-imports`, {});
  const { uploads, uploadFile } = useImportUpload(recordType);

  async function pickFile() {
    // Phones report many types for CSV and vCard, so the server detects the format from the content.
    const result = await files.pickFiles('document');
    return result === 'denied' ? undefined : result[0];
  }

  const header = (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon="file-upload-outline" />}
          title={t('imports.chooseFile')}
          subtitle={fileHelp}
          subtitleLines={0}
          hasChevron
          onPress={() => void uploadFile(pickFile)}
        />
        {children}
      </Card>
      <Text variant="secondary" isCentered>
        {sourcesHelp}
      </Text>
      <Section title={t('imports.recent')} />
    </>
  );
  return (
    <>
      <PagedList
        list={list}
        renderRow={renderRow}
        header={header}
        empty={{
          icon: 'history',
          tone: 'neutral',
          title: t('imports.emptyTitle'),
          message: t('imports.emptyMessage'),
        }}
      />
      <UploadSheet uploads={uploads} />
    </>
  );
}
