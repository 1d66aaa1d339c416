import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { UploadSheet } from '../../components/files/UploadSheet';
import { ImportRow } from '../../components/imports/ImportRow';
import { useImportUpload } from '../../components/imports/useImportUpload';
import { useServices } from '../../contexts/ServicesContext';
import { usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/routes';
import type { ContactImportSummary } from '../../services/generated/api';

const renderRow = (summary: ContactImportSummary) => <ImportRow summary={summary} />;

export default function ImportSourceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { files } = useServices();
  const list = usePagedList<ContactImportSummary>('/contact-imports', {});
  const { uploads, uploadFile } = useImportUpload();

  async function pickFile() {
    // Phones report many types for CSV and vCard, so the server judges the file by its content.
    const result = await files.pickFiles('document');
    return result === 'denied' ? undefined : result[0];
  }

  const header = (
    <>
      <Card>
        <ListRow
          leading={<IconTile icon="file-upload-outline" />}
          title={t('imports.chooseFile')}
          subtitle={t('imports.chooseFileHelp')}
          subtitleLines={0}
          hasChevron
          onPress={() => void uploadFile(pickFile)}
        />
        <ListRow
          leading={<IconTile icon="contacts-outline" tone="teal" />}
          title={t('imports.addressBook')}
          subtitle={t('imports.addressBookHelp')}
          subtitleLines={0}
          hasChevron
          onPress={() => navigation.navigate('AddressBook')}
        />
      </Card>
      <Text variant="secondary" isCentered>
        {t('imports.sourcesHelp')}
      </Text>
      <Section title={t('imports.recent')} />
    </>
  );
  return (
    <Screen title={t('imports.title')}>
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
    </Screen>
  );
}
