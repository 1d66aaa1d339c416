import { useTranslation } from 'react-i18next';

import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { invoicesResource } from '../../resources/invoices';
import { proposalsResource } from '../../resources/proposals';
import type { Deal } from '../../services/generated/api';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SectionError } from '../common/SectionError';
import { DocumentRow } from './DocumentRow';

export default function DealDocumentsSection({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const proposals = useRecordList(proposalsResource, { dealId: deal.id });
  const invoices = useRecordList(invoicesResource, { dealId: deal.id });
  const isWon = deal.status === 'won';
  const params = { dealId: deal.id, contactId: deal.contactId ?? undefined };
  return (
    <Section title={t('finance.dealDocuments')}>
      <SectionError lists={[proposals, invoices]} />
      <Card>
        {[...proposals.items, ...invoices.items].map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        <ListRow
          icon="plus"
          title={t(isWon ? 'finance.invoice.new' : 'finance.proposal.new')}
          titleColor="primary"
          onPress={() => navigation.navigate(isWon ? 'InvoiceForm' : 'ProposalForm', params)}
        />
      </Card>
    </Section>
  );
}
