import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { PortalHome } from '../../services/generated/api';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { AttentionSection } from './AttentionSection';
import { ClientInvoiceRow, isUnpaid } from './ClientInvoiceRow';
import { ClientMeetingRow } from './ClientMeetingRow';
import { ClientProposalRow, isAwaitingAnswer } from './ClientProposalRow';
import { PortalFileRow } from './PortalFileRow';

export function PortalHomeSections({ home }: { home: PortalHome }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openFiles = () => navigation.navigate('Tabs', { screen: 'PortalFiles' });
  const settledRows = [
    ...home.invoices
      .filter((each) => !isUnpaid(each))
      .map((each) => <ClientInvoiceRow key={each.id} invoice={each} />),
    ...home.proposals
      .filter((each) => !isAwaitingAnswer(each))
      .map((each) => <ClientProposalRow key={each.id} proposal={each} />),
  ];
  return (
    <>
      <AttentionSection home={home} />
      {home.meetings.length > 0 && (
        <Section title={t('portal.home.meetings')}>
          <Card>
            {home.meetings.map((meeting) => (
              <ClientMeetingRow key={meeting.id} meeting={meeting} />
            ))}
          </Card>
        </Section>
      )}
      <Section
        title={t('portal.home.recentFiles')}
        action={{ label: t('portal.home.allFiles'), onPress: openFiles }}
      >
        <Card>
          {home.recentFiles.map((file) => (
            <PortalFileRow key={file.id} file={file} />
          ))}
          {home.recentFiles.length === 0 && (
            <ListRow
              title={t('portal.noFiles')}
              subtitle={t('portal.noFilesMessage')}
              subtitleLines={0}
              leading={<IconTile icon="folder-open" />}
              onPress={openFiles}
            />
          )}
        </Card>
      </Section>
      {settledRows.length > 0 && (
        <Section title={t('portal.home.history')}>
          <Card>{settledRows}</Card>
        </Section>
      )}
    </>
  );
}
