import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/common/QueryScreen';
import { SendDocumentForm } from '../../components/finance/SendDocumentForm';
import { useRecord } from '../../hooks/useRecord';
import { useRouteParams } from '../../navigation/routes';
import { invoicesResource } from '../../resources/invoices';
import { useInvoicesSendCreateMutation } from '../../services/generated/api';

export default function SendInvoiceScreen() {
  const { t } = useTranslation();
  const { id } = useRouteParams<'SendInvoice'>();
  const [sendInvoice] = useInvoicesSendCreateMutation();
  const title = t('finance.invoice.send');
  return (
    <QueryScreen query={useRecord(invoicesResource, id)} title={title}>
      {(invoice) => (
        <SendDocumentForm
          document={invoice}
          title={title}
          onSend={(sendDocumentRequest) => sendInvoice({ id, sendDocumentRequest }).unwrap()}
        />
      )}
    </QueryScreen>
  );
}
