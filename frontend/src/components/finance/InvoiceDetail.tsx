import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useAppNavigation } from '../../navigation/routes';
import { invoicesResource, isUnpaid } from '../../resources/invoices';
import type { Invoice } from '../../services/generated/api';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { DocumentLines } from './DocumentLines';
import { DocumentLinks } from './DocumentLinks';
import { DocumentSummary } from './DocumentSummary';
import { InvoiceMenu } from './InvoiceMenu';
import { InvoiceTerms } from './InvoiceTerms';
import { PaymentsSection } from './PaymentsSection';

interface InvoiceDetailProps {
  invoice: Invoice;
  onRefresh(): Promise<unknown>;
}

export function InvoiceDetail({ invoice, onRefresh }: InvoiceDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const { id, status } = invoice;
  const isDraft = status === 'draft';
  const sendButton = (
    <Button
      key="send"
      variant={isDraft ? 'filled' : 'outlined'}
      label={t(isDraft ? 'finance.send.review' : 'finance.send.again')}
      style={layout.fill}
      onPress={() => navigation.navigate('SendInvoice', { id })}
    />
  );
  const paymentButton = (
    <Button
      key="payment"
      variant={isDraft ? 'outlined' : 'filled'}
      label={t('finance.payment.markPaid')}
      style={layout.fill}
      onPress={() => navigation.navigate('PaymentForm', { id })}
    />
  );
  return (
    <Screen
      title={invoicesResource.getLabel(invoice)}
      actions={[
        status !== 'void' && {
          icon: 'pencil-outline',
          label: t('finance.invoice.edit'),
          onPress: () => navigation.navigate('InvoiceForm', { id }),
        },
        { icon: 'dots-vertical', label: t('common.moreActions'), onPress: menu.open },
      ]}
      footer={
        isDraft ? [paymentButton, sendButton] : isUnpaid(invoice) && [sendButton, paymentButton]
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <DocumentSummary document={invoice} />
        <DocumentLinks document={invoice} />
        <DocumentLines document={invoice} />
        {Number(invoice.amountPaid) > 0 && <PaymentsSection invoiceId={id} />}
        <InvoiceTerms invoice={invoice} />
      </ScrollContent>
      <InvoiceMenu invoice={invoice} menu={menu} />
    </Screen>
  );
}
