import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { PortalHome } from '../../services/generated/api';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ClientInvoiceRow, isUnpaid } from './ClientInvoiceRow';
import { ClientProposalRow, isAwaitingAnswer } from './ClientProposalRow';
import { ContractRow } from './ContractRow';

export function AttentionSection({ home }: { home: PortalHome }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = home.unreadMessageCount;
  const rows = [
    ...home.unsignedContracts.map((each) => <ContractRow key={each.id} contract={each} />),
    ...home.invoices
      .filter(isUnpaid)
      .map((each) => <ClientInvoiceRow key={each.id} invoice={each} />),
    ...home.proposals
      .filter(isAwaitingAnswer)
      .map((each) => <ClientProposalRow key={each.id} proposal={each} />),
  ];
  if (rows.length === 0 && count === 0) {
    return (
      <Card>
        <ListRow
          title={t('portal.home.upToDate')}
          subtitle={t('portal.home.upToDateMessage')}
          subtitleLines={0}
          leading={<IconTile icon="check-circle" tone="success" />}
        />
      </Card>
    );
  }
  return (
    <Section title={t('portal.home.attention')}>
      <Card>
        {rows}
        {count > 0 && (
          <ListRow
            title={t('portal.newMessages', { count })}
            leading={<IconTile icon="message-text" />}
            hasChevron
            onPress={() => navigation.navigate('Tabs', { screen: 'PortalMessages' })}
          />
        )}
      </Card>
    </Section>
  );
}
