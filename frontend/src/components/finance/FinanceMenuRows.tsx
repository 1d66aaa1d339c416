import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { MenuRow } from '../common/MenuSheet';

/** Menu rows that start a proposal or an invoice for `contact`. */
export default function FinanceMenuRows({ contact }: { contact: { id: string } }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { contactId: contact.id };
  return (
    <>
      <MenuRow
        icon="file-sign"
        title={t('finance.proposal.new')}
        onPress={() => navigation.navigate('ProposalForm', params)}
      />
      <MenuRow
        icon="receipt-text-outline"
        title={t('finance.invoice.new')}
        onPress={() => navigation.navigate('InvoiceForm', params)}
      />
    </>
  );
}
