import { useTranslation } from 'react-i18next';

import { useOpenRecord } from '../../hooks/useOpenRecord';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import type { IconName } from '../common/Icon';
import { LinkRow } from '../common/LinkRow';
import { type FinanceDocument, isInvoice } from './documents';

/** The document's public link, and the records that it belongs to. */
export function DocumentLinks({ document }: { document: FinanceDocument }) {
  const { t } = useTranslation();
  const getOpenHandler = useOpenRecord();

  function renderRecord(
    icon: IconName,
    label: string,
    resourceName: string,
    id: string | null,
    value: string | null,
  ) {
    if (!value) return null;
    const onPress = id ? getOpenHandler(resourceName, id) : undefined;
    return <DetailRow {...{ icon, label, value, onPress }} hasChevron={onPress !== undefined} />;
  }

  const linkTitle = t(isInvoice(document) ? 'finance.invoice.link' : 'finance.proposal.link');
  return (
    <Card>
      {document.sentAt && <LinkRow title={linkTitle} url={document.publicUrl} />}
      {renderRecord(
        'account-outline',
        t('finance.fields.contactId'),
        'contacts',
        document.contactId,
        document.contactName,
      )}
      {renderRecord(
        'view-column-outline',
        t('finance.fields.dealId'),
        'deals',
        document.dealId,
        document.dealTitle,
      )}
      {!isInvoice(document) &&
        renderRecord(
          'receipt-text-outline',
          t('finance.invoice.name'),
          'invoices',
          document.invoiceId,
          document.invoiceNumber,
        )}
    </Card>
  );
}
