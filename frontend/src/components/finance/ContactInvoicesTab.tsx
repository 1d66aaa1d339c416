import { useTranslation } from 'react-i18next';

import type { ContactTabProps } from '../../features/types';
import { useRecordList } from '../../hooks/useRecordList';
import { useAppNavigation } from '../../navigation/routes';
import { invoicesResource } from '../../resources/invoices';
import { proposalsResource } from '../../resources/proposals';
import { Button } from '../common/Button';
import { Fab } from '../common/Fab';
import { PagedList } from '../common/PagedList';
import { renderDocumentRow } from './DocumentRow';

/** The contact's proposals, then their invoices. */
export default function ContactInvoicesTab({ contact, header }: ContactTabProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { contactId: contact.id };
  const invoices = useRecordList(invoicesResource, params);
  const proposals = useRecordList(proposalsResource, params);
  const items = [...proposals.items, ...invoices.items];
  const refresh = () => Promise.all([invoices.refresh(), proposals.refresh()]);
  const label = t('finance.invoice.new');
  const addInvoice = () => navigation.navigate('InvoiceForm', params);
  const proposalButton = (
    <Button
      variant="text"
      label={t('finance.proposal.new')}
      onPress={() => navigation.navigate('ProposalForm', params)}
    />
  );
  return (
    <>
      <PagedList
        header={header}
        list={{ ...invoices, items, refresh }}
        renderRow={renderDocumentRow}
        empty={{
          icon: 'receipt-text-outline',
          title: t('finance.empty.invoices.title'),
          action: { label, icon: 'plus', onPress: addInvoice },
          children: proposalButton,
        }}
      />
      {items.length > 0 && (
        <Fab label={t('finance.invoice.name')} accessibilityLabel={label} onPress={addInvoice} />
      )}
    </>
  );
}
