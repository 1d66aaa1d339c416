import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { InvoiceDetail } from '../../components/finance/InvoiceDetail';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../navigation/routes';
import { invoicesResource } from '../../resources/invoices';

export default function InvoiceScreen() {
  const { t } = useTranslation();
  const query = useRecord(invoicesResource, useRouteParams<'Invoice'>().id);
  return (
    <QueryScreen query={query} title={t('finance.invoice.name')}>
      {(invoice) => <InvoiceDetail invoice={invoice} onRefresh={query.refresh} />}
    </QueryScreen>
  );
}
